import { omit } from 'es-toolkit';
import convertOsmToGeoJson from 'osm2geojson-lite';
import { z } from 'zod';

import { classifyFeature, type MapFeature } from '../build/input/mapFeatures';

/** Below the 300 s that Node's fetch waits for response headers. */
const QUERY_TIMEOUT_SECONDS = 280;
const HOLES_SET = 'way[golf=hole](area.state)->.holes;';

/** A state is fetched in layers, which keeps each response small and limits what a retry repeats. */
export const LAYER_SELECTORS = {
  courses: 'nwr[leisure=golf_course](area.state);',
  holes: 'way[golf=hole](area.state);',
  greens: 'wr[golf=green](area.state);',
  fairways: 'wr[golf=fairway](area.state);',
  tees: 'wr[golf=tee](area.state);',
  bunkers: 'wr[golf=bunker](area.state);',
  hazards: 'wr[golf~"water_hazard$"](area.state);',
  water: `${HOLES_SET}wr[natural=water](around.holes:120);`,
  coastline: `${HOLES_SET}way[natural=coastline](around.holes:2000);`,
};

const responseSchema = z.object({ elements: z.array(z.unknown()), remark: z.string().optional() });

export function buildOverpassQuery(state: string, selector: string): string {
  const settings = `[out:json][timeout:${QUERY_TIMEOUT_SECONDS}];`;
  return `${settings}area["ISO3166-2"="US-${state}"]->.state;${selector}out geom;`;
}

/** Converts an Overpass response to the features of the builder's input format. */
export function convertOverpassResponse(text: string): MapFeature[] {
  const response = responseSchema.parse(JSON.parse(text));
  // Overpass reports a timeout with status 200, a remark, and some or none of the elements.
  if (response.remark) throw new Error(`Overpass query failed: ${response.remark}`);
  // One element at a time, or a fairway's untagged inner ring replaces the green with the same id.
  const features = response.elements.flatMap(
    (element) => convertOsmToGeoJson({ elements: [element] }, { completeFeature: true }).features,
  );
  return features.flatMap(({ id, properties, geometry }) => {
    const tags = omit(properties ?? {}, ['id', 'bounds']);
    const kind = classifyFeature(tags);
    if (!kind) return [];
    return { type: 'Feature', ...(kind === 'facilities' && { id }), properties: tags, geometry };
  });
}

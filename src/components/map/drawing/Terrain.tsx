import type { CourseGeometry, HoleGeometry } from '@tap-in/course-catalog';
import type { Projection } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { Band, PlainTurf, StripedFairways, Water } from './terrainLayers';
import { getCoursePaths, getHolePaths } from './terrainPaths';

const ROUGH_WIDTH_METERS = 90;
const NEIGHBOR_OPACITY = 0.24;

export interface TerrainProps {
  course: CourseGeometry;
  projection: Projection;
}

/** Every hole of a course, in plane meters. */
export function CourseTerrain({ course, projection }: TerrainProps): ReactElement {
  const { mapColors } = useAppTheme();
  const paths = getCoursePaths(course, projection);
  return (
    <>
      <Band
        path={paths.lines}
        color={mapColors.rough}
        width={ROUGH_WIDTH_METERS * 2}
        opacity={0.3}
      />
      <Band path={paths.lines} color={mapColors.rough} width={ROUGH_WIDTH_METERS} />
      <Band path={paths.lines} color={mapColors.fairwayEdge} width={44} />
      <Water course={course} projection={projection} shoreWidth={5} />
      <PlainTurf paths={paths} />
    </>
  );
}

interface HoleTerrainProps {
  course: CourseGeometry;
  hole: HoleGeometry;
}

/**
 * One hole in full detail among its faded neighbors, in the plane that runs from its tee to the end
 * of its line. Its props come from the query cache, so it renders once per hole.
 */
export function HoleTerrain({ course, hole }: HoleTerrainProps): ReactElement {
  const { mapColors } = useAppTheme();
  const { projection, paths, neighborPaths } = getHolePaths(course, hole);

  return (
    <>
      <Band
        path={neighborPaths.lines}
        color={mapColors.rough}
        width={ROUGH_WIDTH_METERS}
        opacity={0.3}
      />
      <Band path={paths.lines} color={mapColors.rough} width={ROUGH_WIDTH_METERS} />
      <PlainTurf paths={neighborPaths} opacity={NEIGHBOR_OPACITY} />
      <Band
        path={paths.lines}
        color={mapColors.fairwayEdge}
        width={38}
        opacity={paths.fairways ? 0.22 : 0.7}
      />
      {paths.fairways ? <StripedFairways path={paths.fairways} /> : null}
      <Water course={course} projection={projection} shoreWidth={1.6} />
      <Band path={paths.tees} color={mapColors.fairwayEdge} width={2.5} />
      <Path d={paths.tees} fill={mapColors.fairwayStripe} />
      <Band path={paths.greens} color={mapColors.fairway} width={5} />
      <Path d={paths.greens} fill={mapColors.green} />
      <Path d={paths.bunkers} fill={mapColors.sand} stroke={mapColors.shore} strokeWidth={0.6} />
    </>
  );
}

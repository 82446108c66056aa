import type { GeoPoint } from '@tap-in/golf-rules';

import type { MapMarker } from '@/services/satelliteMap';

import { LABEL_METRICS, MapLabel, type MapLabelProps } from './markerViews';
import type { ScreenPoint, Size } from '../drawing/camera';

const LABEL_PADDING = 30;

export type ScreenBox = ScreenPoint & Size;

export interface Label extends MapLabelProps {
  id: string;
  position: GeoPoint;
}

export interface LabelArea {
  width: number;
  /** The parts of the map that the screen's controls cover. */
  coveredBoxes: readonly ScreenBox[];
  locatePoint: (position: GeoPoint) => ScreenPoint;
}

export function calculateMarkerBox(
  { width, height, anchor }: MapMarker,
  point: ScreenPoint,
): ScreenBox {
  return { x: point.x - anchor.x * width, y: point.y - anchor.y * height, width, height };
}

function createLabelMarker({ id, position, ...labelProps }: Label): MapMarker {
  const { gap, height, characterWidth } = LABEL_METRICS[labelProps.kind];
  return {
    id: `${id}-${labelProps.side}-${labelProps.text}`,
    position,
    width: gap + LABEL_PADDING + labelProps.text.length * characterWidth,
    height,
    anchor: { x: labelProps.side === 'left' ? 1 : 0, y: 0.5 },
    content: <MapLabel {...labelProps} />,
  };
}

function areOverlapping(first: ScreenBox, second: ScreenBox): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/**
 * Positions `labels` in order of priority. A distance moves to the other side of its point when its
 * own side is taken. A hazard's label is omitted then, because there it would cover the fairway.
 */
export function layOutLabels(
  labels: readonly Label[],
  markers: readonly MapMarker[],
  area: LabelArea,
): MapMarker[] {
  const calculateBox = (marker: MapMarker): ScreenBox =>
    calculateMarkerBox(marker, area.locatePoint(marker.position));
  const calculatePillBox = (label: Label): ScreenBox => {
    const box = calculateBox(createLabelMarker(label));
    const { gap } = LABEL_METRICS[label.kind];
    return { ...box, x: box.x + (label.side === 'right' ? gap : 0), width: box.width - gap };
  };
  const takenBoxes = [...area.coveredBoxes, ...markers.map(calculateBox)];
  const hasRoom = (label: Label): boolean => {
    const box = calculatePillBox(label);
    const isOnScreen = box.x >= 0 && box.x + box.width <= area.width;
    return isOnScreen && !takenBoxes.some((takenBox) => areOverlapping(box, takenBox));
  };

  return labels.flatMap((label) => {
    const flippedLabel: Label = { ...label, side: label.side === 'left' ? 'right' : 'left' };
    const isHazard = label.kind === 'bunker' || label.kind === 'water';
    const isRequired = label.kind === 'toTarget' || label.kind === 'toGreen';
    const shownLabel =
      (isHazard ? [label] : [label, flippedLabel]).find(hasRoom) ?? (isRequired ? label : null);
    if (!shownLabel) return [];
    takenBoxes.push(calculatePillBox(shownLabel));
    return [createLabelMarker(shownLabel)];
  });
}

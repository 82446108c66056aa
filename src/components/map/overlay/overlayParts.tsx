import {
  calculateDistanceYards,
  calculateShotDistances,
  interpolatePoint,
  isPresent,
  listShotPoints,
  type GeoPoint,
  type HazardDistance,
  type Shot,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import type { MapLine, MapMarker } from '@/services/satelliteMap';
import { joinDetails } from '@/utils/formatText';

import type { Label } from './labelLayout';
import { Flag, FLAG_BOX, PlayerDot, ShotDot, TargetRing } from './markerViews';

function createDisc(
  id: string,
  position: GeoPoint,
  size: number,
  content: ReactElement,
): MapMarker {
  return { id, position, width: size, height: size, anchor: { x: 0.5, y: 0.5 }, content };
}

export function createFlagMarker(position: GeoPoint): MapMarker {
  const { width, height, cupY } = FLAG_BOX;
  return {
    id: 'flag',
    position,
    width,
    height,
    anchor: { x: 0.5, y: cupY / height },
    content: <Flag />,
  };
}

export function createPlayerMarker(position: GeoPoint): MapMarker {
  return createDisc('player', position, 34, <PlayerDot />);
}

export function createTeeMarker(position: GeoPoint): MapMarker {
  return createDisc('tee', position, 11, <ShotDot />);
}

export function createTargetMarker(position: GeoPoint): MapMarker {
  return createDisc('target', position, 32, <TargetRing />);
}

export function createShotMarkers(shots: readonly Shot[]): MapMarker[] {
  return shots.flatMap(({ id, start, finish }, index) => [
    ...(finish ? [createDisc(`${id}-finish`, finish, 10, <ShotDot />)] : []),
    createDisc(`${id}-${index}`, start, 22, <ShotDot number={index + 1} />),
  ]);
}

export function createGhostMarkers(shots: readonly Shot[]): MapMarker[] {
  return listShotPoints(shots).map((point, index) =>
    createDisc(`ghost-${index}`, point, 8, <ShotDot isGhost />),
  );
}

/** Returns no line when fewer than two of `points` are present. */
export function createLine(
  kind: MapLine['kind'],
  points: (GeoPoint | null | undefined)[],
): MapLine[] {
  const presentPoints = points.filter(isPresent);
  return presentPoints.length < 2 ? [] : [{ id: kind, kind, points: presentPoints }];
}

export function createShotLabels(shots: readonly Shot[]): Label[] {
  const distances = calculateShotDistances(shots);
  return shots.flatMap(({ id, start, finish, club }, index): Label[] => {
    const end = finish ?? shots[index + 1]?.start;
    if (!end) return [];
    const text = joinDetails(club, `${distances[index]} yd`);
    return [
      {
        id: `${id}-label`,
        kind: 'shot',
        side: 'right',
        text,
        position: interpolatePoint(start, end, 0.5),
      },
    ];
  });
}

export function createDistanceLabel(
  kind: 'toTarget' | 'toGreen',
  start: GeoPoint,
  end: GeoPoint,
): Label {
  const text = String(calculateDistanceYards(start, end));
  return { id: kind, kind, side: 'right', text, position: interpolatePoint(start, end, 0.5) };
}

export function createHazardLabel(
  { kind, side, reachYards, carryYards, position }: HazardDistance,
  index: number,
): Label {
  const text = carryYards === null ? String(reachYards) : `${reachYards}–${carryYards}`;
  return { id: `hazard-${index}`, kind, side: side === 'right' ? 'right' : 'left', text, position };
}

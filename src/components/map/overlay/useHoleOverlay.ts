import {
  calculateHazardDistances,
  isPresent,
  listShotPoints,
  type GeoPoint,
  type Hazard,
  type Shot,
} from '@tap-in/golf-rules';

import type { MapOverlay } from '@/services/satelliteMap';
import { selectGpsReading } from '@/store/gpsSlice';
import { useAppSelector } from '@/store/hooks';

import { layOutLabels, type LabelArea } from './labelLayout';
import {
  createDistanceLabel,
  createFlagMarker,
  createGhostMarkers,
  createHazardLabel,
  createLine,
  createPlayerMarker,
  createShotLabels,
  createShotMarkers,
  createTargetMarker,
  createTeeMarker,
} from './overlayParts';
import { planShot, type HoleLayout } from '../holeLayout';

/** What a map of one hole shows, in the vector map and in the satellite view alike. */
export interface HoleScene {
  layout: HoleLayout;
  /**
   * `play` follows the golfer, `preview` plans from the tee, `replay` labels the shots, and `locate`
   * shows only the golfer and the flag.
   */
  mode: 'play' | 'preview' | 'replay' | 'locate';
  shots: readonly Shot[];
  ghostShots?: readonly Shot[];
  /** The point that the golfer tapped. In `locate` mode it is the flag's new position. */
  tappedPoint: GeoPoint | null;
  /** Labels these hazards, and measures to the landing area until the golfer taps another point. */
  hazards?: readonly Hazard[];
}

export function isSceneLive({ mode }: HoleScene): boolean {
  return mode === 'play' || mode === 'locate';
}

function buildHoleOverlay(
  scene: HoleScene,
  position: GeoPoint | null,
  area: LabelArea,
): MapOverlay {
  const { layout, mode, shots, ghostShots = [], tappedPoint, hazards } = scene;
  const cup = (mode === 'locate' && tappedPoint) || layout.green?.center;
  const hasAimLine = mode === 'replay' ? shots.length === 0 : mode !== 'locate';
  const plan = hasAimLine ? planShot(layout, position) : null;
  const aimPoint = plan && (tappedPoint ?? plan.landingPoint);
  const target = hazards || tappedPoint ? aimPoint : null;
  const lineEnd = cup ?? layout.terrain?.hole.line.at(-1);
  const shotEnd = aimPoint ?? lineEnd;
  const isFollowingBall = plan && !plan.isFromTee && !shots.at(-1)?.finish;

  const markers = [
    ...createGhostMarkers(ghostShots),
    cup && createFlagMarker(cup),
    plan?.isFromTee ? createTeeMarker(plan.origin) : null,
    position && createPlayerMarker(position),
    ...createShotMarkers(shots),
    target && createTargetMarker(target),
  ].filter(isPresent);
  const labels = [
    plan && target && createDistanceLabel('toTarget', plan.origin, target),
    target && cup && createDistanceLabel('toGreen', target, cup),
    ...(mode === 'replay' ? createShotLabels(shots) : []),
    ...(plan && shotEnd && hazards
      ? calculateHazardDistances(plan.origin, shotEnd, hazards).map(createHazardLabel)
      : []),
  ].filter(isPresent);

  return {
    lines: [
      ...createLine('ghost', listShotPoints(ghostShots)),
      ...createLine('shot', [...listShotPoints(shots), isFollowingBall ? position : null]),
      ...createLine('aim', plan ? [plan.origin, aimPoint, lineEnd] : []),
    ],
    markers: [...markers, ...layOutLabels(labels, markers, area)],
  };
}

/** Re-renders its caller on each GPS reading, so the caller draws nothing but the overlay. */
export function useHoleOverlay(scene: HoleScene, area: LabelArea): MapOverlay {
  const isLive = isSceneLive(scene);
  const position = useAppSelector((state) => (isLive ? selectGpsReading(state)?.position : null));
  return buildHoleOverlay(scene, position ?? null, area);
}

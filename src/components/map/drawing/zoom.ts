import type { Camera, ScreenPoint, Size } from './camera';

const MAX_SCALE = 8;

/** The golfer's pinch and drag: a screen point moves to `point * scale + (x, y)`. */
export type Zoom = Camera;

export interface ZoomLimits {
  minScale: number;
  /** How far the map can be dragged past an edge, as a fraction of its size. */
  dragMargin: number;
}

export const IDENTITY_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export function applyZoom(camera: Camera, { scale, x, y }: Zoom): Camera {
  return { scale: camera.scale * scale, x: camera.x * scale + x, y: camera.y * scale + y };
}

export function invertZoom({ scale, x, y }: Zoom): Zoom {
  return { scale: 1 / scale, x: -x / scale, y: -y / scale };
}

function clampOffset(offset: number, length: number, scale: number, dragMargin: number): number {
  'worklet';
  return Math.min(length * dragMargin, Math.max(length * (1 - scale - dragMargin), offset));
}

export function translateZoom(
  zoom: Zoom,
  delta: ScreenPoint,
  size: Size,
  limits: ZoomLimits,
): Zoom {
  'worklet';
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x + delta.x, size.width, zoom.scale, limits.dragMargin),
    y: clampOffset(zoom.y + delta.y, size.height, zoom.scale, limits.dragMargin),
  };
}

/** Scales by `factor` and keeps the ground under `focus` in position. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: ScreenPoint,
  size: Size,
  limits: ZoomLimits,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(limits.minScale, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const delta = { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth };
  return translateZoom({ ...zoom, scale }, delta, size, limits);
}

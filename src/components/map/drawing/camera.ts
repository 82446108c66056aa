import type { PlanePoint } from '@tap-in/golf-rules';

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Layout points from the top left corner of a map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** `x` and `y` locate the plane's origin on screen, and `scale` is in layout points per meter. */
export interface Camera extends ScreenPoint {
  scale: number;
}

const MIN_FRAME_LENGTH = 40;

export function createUniformPadding(length: number): Padding {
  return { top: length, right: length, bottom: length, left: length };
}

function calculateExtent(values: number[], minLength: number): { center: number; length: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: Math.max(max - min, minLength) };
}

/** Centers `points` inside `padding`, as large as they fit while `minSpanMeters` stay in view. */
export function fitCamera(
  points: readonly PlanePoint[],
  size: Size,
  padding: Padding,
  minSpanMeters = 30,
): Camera {
  const frameWidth = Math.max(size.width - padding.left - padding.right, MIN_FRAME_LENGTH);
  const frameHeight = Math.max(size.height - padding.top - padding.bottom, MIN_FRAME_LENGTH);
  const extentX = calculateExtent(
    points.map(({ x }) => x),
    minSpanMeters,
  );
  const extentY = calculateExtent(
    points.map(({ y }) => y),
    minSpanMeters,
  );
  const scale = Math.min(frameWidth / extentX.length, frameHeight / extentY.length);
  return {
    scale,
    x: padding.left + frameWidth / 2 - extentX.center * scale,
    y: padding.top + frameHeight / 2 + extentY.center * scale,
  };
}

export function convertToScreenPoint({ x, y }: PlanePoint, camera: Camera): ScreenPoint {
  return { x: camera.x + x * camera.scale, y: camera.y - y * camera.scale };
}

export function convertToPlanePoint({ x, y }: ScreenPoint, camera: Camera): PlanePoint {
  return { x: (x - camera.x) / camera.scale, y: (camera.y - y) / camera.scale };
}

/** The SVG transform of a group whose coordinates are plane meters. */
export function formatCameraTransform({ x, y, scale }: Camera): string {
  return `matrix(${scale} 0 0 ${-scale} ${x} ${y})`;
}

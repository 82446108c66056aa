import type { GeoPolygon } from '@tap-in/course-catalog';
import {
  calculateSum,
  closeRing,
  listSegments,
  type GeoPoint,
  type PlanePoint,
  type Projection,
} from '@tap-in/golf-rules';

const DEFAULT_CORNER_METERS = 20;

function formatPoint({ x, y }: PlanePoint): string {
  return `${Math.round(x * 20) / 20} ${Math.round(y * 20) / 20}`;
}

/** Moves from `corner` toward `neighbor` by `maxMeters`, or halfway when that is nearer. */
function findCurveEnd(corner: PlanePoint, neighbor: PlanePoint, maxMeters: number): PlanePoint {
  const deltaX = neighbor.x - corner.x;
  const deltaY = neighbor.y - corner.y;
  const fraction = Math.min(0.5, maxMeters / Math.hypot(deltaX, deltaY));
  return { x: corner.x + deltaX * fraction, y: corner.y + deltaY * fraction };
}

/** Rounds each corner. Unlike a spline, this keeps a long edge straight and never overshoots. */
function formatRing(ring: PlanePoint[], cornerMeters: number): string {
  const corners = ring.map((corner, index) => {
    const start = findCurveEnd(corner, ring.at(index - 1) ?? corner, cornerMeters);
    const end = findCurveEnd(corner, ring[(index + 1) % ring.length] ?? corner, cornerMeters);
    return `${formatPoint(start)}Q${formatPoint(corner)} ${formatPoint(end)}`;
  });
  return `M${corners.join('L')}Z`;
}

function isClockwise(ring: PlanePoint[]): boolean {
  const edges = listSegments(closeRing(ring));
  return calculateSum(edges.map(([start, end]) => (end.x - start.x) * (end.y + start.y))) > 0;
}

/**
 * Merges `polygons` into one SVG path. Outer rings wind clockwise and inner rings the other way, so
 * that the nonzero fill rule keeps islands open and overlapping shapes filled.
 */
export function buildPolygonPath(
  polygons: readonly GeoPolygon[],
  { projectPoint }: Projection,
  cornerMeters = DEFAULT_CORNER_METERS,
): string {
  return polygons
    .flatMap((rings) =>
      rings.map((ring, ringIndex) => {
        const points = ring.map(projectPoint);
        if (isClockwise(points) !== (ringIndex === 0)) points.reverse();
        return points.length < 3 ? '' : formatRing(points, cornerMeters);
      }),
    )
    .join('');
}

export function formatPolyline(points: readonly PlanePoint[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Merges `lines` into one SVG path. */
export function buildLinePath(lines: readonly GeoPoint[][], { projectPoint }: Projection): string {
  return lines.map((line) => formatPolyline(line.map(projectPoint))).join('');
}

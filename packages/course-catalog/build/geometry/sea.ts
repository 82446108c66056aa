import { contours } from 'd3-contour';
import { minBy, windowed } from 'es-toolkit';
import Flatbush from 'flatbush';

import type { Point, Polygon } from '../types';
import {
  calculateBox,
  containsPoint,
  getEnd,
  getRuler,
  getStart,
  measureDistanceToLine,
  sampleLine,
} from './measurements';

const MAX_COAST_DISTANCE_METERS = 400;
/** Wide enough that a hero image of the course shows no edge of the sea. */
const SEA_MARGIN_METERS = 1500;
const CELL_METERS = 8;
/** Segments are short, so that the nearest bounding boxes include the nearest segment. */
const MAX_SEGMENT_METERS = 25;
const NEIGHBOR_COUNT = 6;

/** Converts between positions and the cell coordinates of a raster that covers the sea's extent. */
interface Grid {
  width: number;
  height: number;
  convertToCell: (point: Point) => Point;
  convertToPoint: (x: number, y: number) => Point;
}

function createGrid(points: Point[]): Grid {
  const [west, south, east, north] = calculateBox(points, SEA_MARGIN_METERS);
  const [nextLng, nextLat] = getRuler([west, south]).offset(
    [west, south],
    CELL_METERS,
    CELL_METERS,
  );
  const [cellWidth, cellHeight] = [nextLng - west, nextLat - south];
  return {
    width: Math.ceil((east - west) / cellWidth),
    height: Math.ceil((north - south) / cellHeight),
    convertToCell: ([lng, lat]) => [(lng - west) / cellWidth, (lat - south) / cellHeight],
    convertToPoint: (x, y) => [west + x * cellWidth, south + y * cellHeight],
  };
}

/** Returns a function for the distance in cells to the coast: positive at sea, negative on land. */
function createSignedDistance(coastlines: Point[][], grid: Grid): (x: number, y: number) => number {
  const segments = coastlines
    .flatMap((line) => windowed(line, 2))
    .flatMap((edge) => windowed([...sampleLine(edge, MAX_SEGMENT_METERS), getEnd(edge)], 2))
    .map((line) => {
      const [x, y] = grid.convertToCell(getStart(line));
      const [endX, endY] = grid.convertToCell(getEnd(line));
      return { line, x, y, endX, endY, length: Math.hypot(endX - x, endY - y) };
    })
    .filter(({ length }) => length > 0);
  const index = new Flatbush(segments.length);
  for (const { x, y, endX, endY } of segments) {
    index.add(Math.min(x, endX), Math.min(y, endY), Math.max(x, endX), Math.max(y, endY));
  }
  index.finish();

  return (cellX, cellY) => {
    const candidates = index
      .neighbors(cellX, cellY, NEIGHBOR_COUNT)
      .flatMap((segmentIndex) => segments[segmentIndex] ?? [])
      .map(({ line, x, y, endX, endY, length }) => ({
        distance: measureDistanceToLine(grid.convertToPoint(cellX, cellY), line) / CELL_METERS,
        rightOffset: ((cellX - x) * (endY - y) - (cellY - y) * (endX - x)) / length,
      }));
    // Two segments tie at their shared vertex. The one with the larger offset has the correct sign.
    const nearest = minBy(candidates, (item) => item.distance - Math.abs(item.rightOffset) * 1e-6);
    // The offset from the segment's line extends a coastline straight on past its end.
    return nearest?.rightOffset ?? 0;
  };
}

function rasterizeSea(coastlines: Point[][], grid: Grid): number[] {
  const measureSignedDistance = createSignedDistance(coastlines, grid);
  const values = new Array<number>(grid.width * grid.height);
  for (let y = 0; y < grid.height; y += 1) {
    for (let x = 0; x < grid.width;) {
      const distance = measureSignedDistance(x + 0.5, y + 0.5);
      // No coastline crosses the next `distance` cells, so they share this value.
      const endX = Math.min(grid.width, x + Math.max(1, Math.floor(Math.abs(distance)) - 1));
      values.fill(distance, y * grid.width + x, y * grid.width + endX);
      x = endX;
    }
  }
  return values;
}

/**
 * Closes coastlines, which have the sea on their right, into polygons around `landPoints`. The
 * lines overlap and have gaps, so the polygons are contours of a signed distance field. Returns no
 * sea for an inland course, or when a gap would put one of `landPoints` under water.
 */
export function buildSea(coastlines: Point[][], landPoints: Point[]): Polygon[] {
  const isCoastal = coastlines.some((line) =>
    landPoints.some((point) => measureDistanceToLine(point, line) <= MAX_COAST_DISTANCE_METERS),
  );
  if (!isCoastal) return [];
  const grid = createGrid(landPoints);
  const sea = contours()
    .size([grid.width, grid.height])
    .contour(rasterizeSea(coastlines, grid), 0)
    .coordinates.map((polygon) =>
      polygon.map((ring) => ring.map(([x = 0, y = 0]) => grid.convertToPoint(x, y))),
    );
  return sea.filter((polygon) => !landPoints.some((point) => containsPoint(polygon, point)));
}

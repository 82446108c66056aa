import { weakMapMemoize } from '@reduxjs/toolkit';
import type { CourseGeometry, HoleGeometry } from '@tap-in/course-catalog';
import {
  calculateMetersToPath,
  createProjectionToward,
  getPathEnds,
  isPresent,
  type GeoPoint,
  type Projection,
} from '@tap-in/golf-rules';

import { buildLinePath, buildPolygonPath } from './pathData';

const TEE_CORNER_METERS = 3;
const MAX_NEIGHBOR_METERS = 260;

/** One merged SVG path per kind of ground, in plane meters. */
export interface TurfPaths {
  lines: string;
  /** The lines of play of the holes that have no mapped fairway. */
  unsurveyedLines: string;
  fairways: string;
  tees: string;
  bunkers: string;
  greens: string;
}

export function buildTurfPaths(holes: readonly HoleGeometry[], projection: Projection): TurfPaths {
  const unsurveyedHoles = holes.filter((hole) => hole.fairways.length === 0);
  return {
    lines: buildLinePath(
      holes.map((hole) => hole.line),
      projection,
    ),
    unsurveyedLines: buildLinePath(
      unsurveyedHoles.map((hole) => hole.line),
      projection,
    ),
    fairways: buildPolygonPath(
      holes.flatMap((hole) => hole.fairways),
      projection,
    ),
    tees: buildPolygonPath(
      holes.flatMap((hole) => hole.tees),
      projection,
      TEE_CORNER_METERS,
    ),
    bunkers: buildPolygonPath(
      holes.flatMap((hole) => hole.bunkers),
      projection,
    ),
    greens: buildPolygonPath(holes.map((hole) => hole.green).filter(isPresent), projection),
  };
}

function listNeighboringHoles(course: CourseGeometry, hole: HoleGeometry): HoleGeometry[] {
  return course.holes.filter(
    ({ number, line }) =>
      number !== hole.number &&
      line.some((point) => calculateMetersToPath(point, hole.line) < MAX_NEIGHBOR_METERS),
  );
}

// Lists and stacked screens draw one course many times, so its paths live as long as its geometry.

export const getCoursePaths = weakMapMemoize((course: CourseGeometry, projection: Projection) =>
  buildTurfPaths(course.holes, projection),
);

export const getWaterPaths = weakMapMemoize((course: CourseGeometry, projection: Projection) => ({
  seaPath: buildPolygonPath(course.sea, projection),
  pondsPath: buildPolygonPath(course.water, projection),
}));

export const getHolePaths = weakMapMemoize((course: CourseGeometry, hole: HoleGeometry) => {
  const projection = createProjectionToward(...getPathEnds(hole.line));
  return {
    projection,
    paths: buildTurfPaths([hole], projection),
    neighborPaths: buildTurfPaths(listNeighboringHoles(course, hole), projection),
  };
});

/** The points that a view of the whole hole must include. */
export function listHoleFramePoints(hole: HoleGeometry): GeoPoint[] {
  return [...hole.line, ...(hole.green?.[0] ?? [])];
}

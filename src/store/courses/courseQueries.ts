import type {
  Course,
  CourseGeometry,
  CourseListing,
  CourseSearchOptions,
} from '@tap-in/course-catalog';

import { createLocalQuery, localApi } from '../localApi';

export const courseQueries = localApi.injectEndpoints({
  endpoints: (build) => ({
    searchCourses: build.query<CourseListing[], CourseSearchOptions>({
      queryFn: createLocalQuery(({ catalog }, options) => catalog.searchCourses(options)),
    }),
    getCourse: build.query<Course | null, string>({
      queryFn: createLocalQuery(({ catalog }, courseId) => catalog.getCourse(courseId)),
    }),
    getCourseGeometry: build.query<CourseGeometry | null, string>({
      queryFn: createLocalQuery(({ catalog }, courseId) => catalog.getCourseGeometry(courseId)),
    }),
  }),
});

export const { useSearchCoursesQuery, useGetCourseQuery, useGetCourseGeometryQuery } =
  courseQueries;

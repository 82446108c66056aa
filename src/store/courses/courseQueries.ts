import type {
  Course,
  CourseGeometry,
  CourseListing,
  CourseSearchOptions,
  NearbySearchOptions,
} from '@tap-in/course-catalog';
import type { CourseChange } from '@tap-in/golf-rules';

import {
  findNearbyCourses,
  getCourse,
  listClubCourses,
  listCourseChanges,
  listGolferCourses,
  searchCourses,
} from '@/services/catalog/golferCourses';

import { createLocalQuery, localApi } from '../localApi';

/** The catalog with the golfer's corrections and custom courses. */
export const courseQueries = localApi.injectEndpoints({
  endpoints: (build) => ({
    searchCourses: build.query<CourseListing[], CourseSearchOptions>({
      queryFn: createLocalQuery(searchCourses),
      providesTags: ['CourseEdits'],
    }),
    findNearbyCourses: build.query<CourseListing[], NearbySearchOptions>({
      queryFn: createLocalQuery(findNearbyCourses),
      providesTags: ['CourseEdits'],
    }),
    listGolferCourses: build.query<CourseListing[], string[]>({
      queryFn: createLocalQuery(listGolferCourses),
      providesTags: ['CourseEdits'],
    }),
    listClubCourses: build.query<Course[], string>({
      queryFn: createLocalQuery(listClubCourses),
      providesTags: ['CourseEdits'],
    }),
    listCourseChanges: build.query<CourseChange[], string>({
      queryFn: createLocalQuery(listCourseChanges),
      providesTags: ['CourseEdits'],
    }),
    getCourse: build.query<Course | null, string>({
      queryFn: createLocalQuery(getCourse),
      providesTags: ['CourseEdits'],
    }),
    getCourseGeometry: build.query<CourseGeometry | null, string>({
      queryFn: createLocalQuery(({ catalog }, courseId) => catalog.getCourseGeometry(courseId)),
    }),
  }),
});

export const {
  useSearchCoursesQuery,
  useFindNearbyCoursesQuery,
  useListGolferCoursesQuery,
  useListClubCoursesQuery,
  useListCourseChangesQuery,
  useGetCourseQuery,
  useGetCourseGeometryQuery,
} = courseQueries;

import type {
  Course,
  CourseGeometry,
  CourseListing,
  CourseSearchOptions,
  NearbySearchOptions,
} from '@tap-in/course-catalog';

import {
  findNearbyCourses,
  getCourse,
  listClubCourses,
  listCustomCourses,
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
    listCustomCourses: build.query<CourseListing[], void>({
      queryFn: createLocalQuery(listCustomCourses),
      providesTags: ['CourseEdits'],
    }),
    listClubCourses: build.query<Course[], string>({
      queryFn: createLocalQuery(listClubCourses),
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
  useListCustomCoursesQuery,
  useListClubCoursesQuery,
  useGetCourseQuery,
  useGetCourseGeometryQuery,
} = courseQueries;

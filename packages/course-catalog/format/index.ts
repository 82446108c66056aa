export * from './catalogReader';
export { matchesCourseQuery } from './searchText';
export * from './types';

import { useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  ListLayout,
  SearchField,
  SectionHeader,
  SegmentedControl,
  type Choice,
} from '@/components/common';
import { CourseRow } from '@/components/courses/CourseRow';
import { LocationNotice } from '@/components/courses/LocationNotice';
import { COURSE_SEARCH_LABEL, useCourseSearch } from '@/components/courses/useCourseSearch';
import { useGolferCourses } from '@/components/courses/useGolferCourses';
import type { ScreenProps } from '@/navigation/routes';

const RESULT_LIMIT = 50;

type ListName = 'nearby' | 'golfer';

const LIST_CHOICES: Choice<ListName>[] = [
  { value: 'nearby', label: 'Near you' },
  { value: 'golfer', label: 'Your courses' },
];

const NO_MATCH_TEXT = {
  title: 'No courses found',
  message: 'Check the spelling, try the town, or add the course yourself.',
};
const NO_SEARCH_TEXT = {
  title: 'Where are you playing?',
  message: 'Search by course name or town. It works without signal.',
};

export function CourseSearchScreen({
  navigation,
  route,
}: ScreenProps<'CourseSearch'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [listName, setListName] = useState<ListName>('nearby');
  const { query, hasSearchText, position, failure } = useCourseSearch(searchText, RESULT_LIMIT);
  const golferCourses = useGolferCourses();
  const hasGolferCourses = Boolean(golferCourses?.length);

  const isListingGolferCourses =
    !hasSearchText && (failure !== null || (hasGolferCourses && listName === 'golfer'));
  const searchResults = hasSearchText || position ? query.data : undefined;
  const courses = isListingGolferCourses ? golferCourses : searchResults;

  return (
    <ListLayout
      title="Find a course"
      toolbar={
        <SearchField
          label={COURSE_SEARCH_LABEL}
          value={searchText}
          onChangeText={setSearchText}
          autoFocus={route.params?.isTyping}
        />
      }
      query={{ ...query, data: courses }}
      items={courses}
      getKey={({ id }) => id}
      renderItem={(course) => (
        <CourseRow
          course={course}
          origin={position}
          onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="map-search-outline"
          {...(hasSearchText ? NO_MATCH_TEXT : NO_SEARCH_TEXT)}
        />
      }
      listFooter={
        courses && (
          <Button
            label="Add a missing course"
            icon="plus"
            variant={hasSearchText && courses.length === 0 ? 'filled' : 'text'}
            onPress={() => navigation.navigate('CourseForm', { initialName: searchText.trim() })}
          />
        )
      }
    >
      {!hasSearchText && (
        <>
          {failure && <LocationNotice failure={failure} />}
          {failure && hasGolferCourses && <SectionHeader title="Your courses" />}
          {!failure && !hasGolferCourses && <SectionHeader title="Near you" />}
          {!failure && hasGolferCourses && (
            <SegmentedControl
              label="Courses"
              choices={LIST_CHOICES}
              value={listName}
              onChange={setListName}
            />
          )}
        </>
      )}
    </ListLayout>
  );
}

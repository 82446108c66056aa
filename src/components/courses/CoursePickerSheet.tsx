import type { CourseListing } from '@tap-in/course-catalog';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, EmptyState, QueryStatus, SearchField, Sheet } from '@/components/common';

import { CourseList } from './CourseList';
import { LocationNotice } from './LocationNotice';
import { COURSE_SEARCH_LABEL, useCourseSearch } from './useCourseSearch';
import { useGolferCourses } from './useGolferCourses';

const RESULT_LIMIT = 15;

/** A constant height keeps the search field in position while the number of results changes. */
const WINDOW_HEIGHT_RATIO = 0.8;

const NO_MATCH_TEXT = {
  title: 'No courses found',
  message: 'Check the spelling, or try the town.',
};
const NO_SEARCH_TEXT = {
  title: 'Type a course or a town',
  message: 'Search works without signal.',
};

/** Holds the text inside the sheet's portal, whose delayed updates would move the cursor. */
function CourseSearchField({
  onChangeText,
}: {
  onChangeText: (text: string) => void;
}): ReactElement {
  const [text, setText] = useState('');

  function handleChangeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <SearchField
      label={COURSE_SEARCH_LABEL}
      value={text}
      onChangeText={handleChangeText}
      autoFocus
    />
  );
}

interface CoursePickerSheetProps {
  title: string;
  onSelect: (course: CourseListing) => void;
  /** Called on cancel, and before `onSelect`. */
  onClose: () => void;
}

export function CoursePickerSheet({
  title,
  onSelect,
  onClose,
}: CoursePickerSheetProps): ReactElement {
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const { query, hasSearchText, position, failure } = useCourseSearch(searchText, RESULT_LIMIT);
  const golferCourses = useGolferCourses() ?? [];
  const leadingCourses = hasSearchText ? [] : golferCourses;
  const courses = query.data && [
    ...leadingCourses,
    ...query.data.filter(({ id }) => !leadingCourses.some((course) => course.id === id)),
  ];

  function handleSelect(course: CourseListing): void {
    onClose();
    onSelect(course);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="md" style={{ minHeight: height * WINDOW_HEIGHT_RATIO }}>
        <CourseSearchField onChangeText={setSearchText} />
        {!hasSearchText && failure && <LocationNotice failure={failure} />}
        <QueryStatus query={query} />
        {courses && <CourseList courses={courses} origin={position} onSelect={handleSelect} />}
        {courses?.length === 0 && (
          <EmptyState
            icon="map-search-outline"
            {...(hasSearchText ? NO_MATCH_TEXT : NO_SEARCH_TEXT)}
          />
        )}
      </Column>
    </Sheet>
  );
}

import {
  calculateCourseIntel,
  listPlayedCourses,
  MIN_INTEL_ROUND_COUNT,
  type Round,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { DetailLayout, EmptyState } from '@/components/common';

import { AnalysisLoader } from './AnalysisLoader';
import { CostliestHoles } from './intel/CostliestHoles';
import { HoleAveragesCard } from './intel/HoleAveragesCard';
import { IntelCourseCard } from './intel/IntelCourseCard';
import { MissCostCard } from './intel/MissCostCard';
import { StrokesLostCard } from './intel/StrokesLostCard';
import { PlayRoundButton } from './PlayRoundButton';

function CourseIntelContent({ rounds }: { rounds: Round[] }): ReactElement {
  const [selectedCourseId, setSelectedCourseId] = useState<string>();
  const courses = listPlayedCourses(rounds).filter(
    ({ roundCount }) => roundCount >= MIN_INTEL_ROUND_COUNT,
  );
  const course = courses.find(({ courseId }) => courseId === selectedCourseId) ?? courses[0];

  if (!course) {
    return (
      <EmptyState
        title="Play a course twice"
        message={`Score ${MIN_INTEL_ROUND_COUNT} rounds on one course hole by hole, with putts and fairways, to see where it costs you strokes.`}
      >
        <PlayRoundButton />
      </EmptyState>
    );
  }

  const intel = calculateCourseIntel(rounds, course.courseId);
  return (
    <>
      <IntelCourseCard
        course={course}
        courses={courses}
        intel={intel}
        onSelect={setSelectedCourseId}
      />
      <HoleAveragesCard key={course.courseId} intel={intel} roundCount={course.roundCount} />
      <CostliestHoles courseId={course.courseId} holes={intel.costliestHoles} rounds={rounds} />
      <StrokesLostCard strokesLost={intel.strokesLost} />
      <MissCostCard teeShots={intel.teeShots} />
    </>
  );
}

export function CourseIntelScreen(): ReactElement {
  return (
    <AnalysisLoader feature="courseIntel">
      {(rounds) => (
        <DetailLayout title="Course intel">
          <CourseIntelContent rounds={rounds} />
        </DetailLayout>
      )}
    </AnalysisLoader>
  );
}

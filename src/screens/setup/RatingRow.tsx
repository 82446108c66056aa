import {
  buildLayoutSnapshot,
  hasRating,
  splitCourseName,
  type RoundLayout,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Badge, ListRow } from '@/components/common';
import { GENDER_LABELS } from '@/components/courses/formatCourse';
import { TeeRatingSheet } from '@/components/courses/TeeRatingSheet';
import { formatRatingAndSlope } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

interface RatingRowProps {
  layout: RoundLayout;
  subtitle?: string;
}

/** Shows the rating of the holes in `layout`, and edits that of its tee. */
export function RatingRow({ layout, subtitle }: RatingRowProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { course, tee } = layout;
  const ratingText = joinDetails(
    GENDER_LABELS[tee.gender],
    formatRatingAndSlope(buildLayoutSnapshot(layout)),
  );

  return (
    <>
      <ListRow
        title="Rating and slope"
        subtitle={subtitle}
        value={hasRating(tee) ? ratingText : undefined}
        trailing={hasRating(tee) ? undefined : <Badge icon="plus" tone="warning" label="Add" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TeeRatingSheet course={course} tee={tee} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

/** One of the two rows of a round on two different nines. */
export function NineRatingRow({ course, tee }: Pick<RoundLayout, 'course' | 'tee'>): ReactElement {
  return (
    <RatingRow
      layout={{ course, tee, holesPlayed: '9' }}
      subtitle={splitCourseName(course.name).shortName}
    />
  );
}

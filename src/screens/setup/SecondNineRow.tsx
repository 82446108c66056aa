import { splitCourseName, type CourseCard } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ChoiceSheet, ListRow } from '@/components/common';

interface SecondNineRowProps {
  firstNine: CourseCard;
  otherNines: CourseCard[];
  /** The course id of the second nine. */
  value: string;
  onChange: (courseId: string) => void;
}

export function SecondNineRow({
  firstNine,
  otherNines,
  value,
  onChange,
}: SecondNineRowProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const firstNineName = splitCourseName(firstNine.name).shortName;
  const choices = [
    ...otherNines.map(({ id, name }) => ({ value: id, label: splitCourseName(name).shortName })),
    { value: firstNine.id, label: `${firstNineName} again` },
  ];

  return (
    <>
      <ListRow
        title="Second nine"
        subtitle={`After ${firstNineName}`}
        value={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          label="Second nine"
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

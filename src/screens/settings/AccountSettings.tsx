import type { ReactElement } from 'react';

import { HomeCourseRow } from '@/components/account/HomeCourseRow';
import { ListRow, RowGroup } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectAccount } from '@/store/account/accountSlice';
import { saveHomeCourse } from '@/store/courses/courseActions';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { PrivacySetting } from './PrivacySetting';

export function AccountSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { homeCourseId } = useAppSelector(selectAccount);

  return (
    <RowGroup>
      <HomeCourseRow
        courseId={homeCourseId}
        onChange={(courseId) => dispatch(saveHomeCourse(courseId))}
      />
      <PrivacySetting />
      <ListRow
        icon="account-cancel-outline"
        title="Blocked golfers"
        onPress={() => navigation.navigate('BlockedGolfers')}
      />
    </RowGroup>
  );
}

import type { ReactElement } from 'react';

import { ListRow, RowGroup, SectionHeader } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePremium } from '@/hooks/usePremium';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';

export function AccountLinks(): ReactElement {
  const navigation = useAppNavigation();
  const { isPremium } = usePremium();
  const { isPrivate } = useAppSelector(selectAccount);

  return (
    <>
      <SectionHeader title="Account" />
      <RowGroup>
        <ListRow
          icon="account-search-outline"
          title="Find golfers"
          onPress={() => navigation.navigate('GolferSearch')}
        />
        {isPrivate && (
          <ListRow
            icon="account-clock-outline"
            title="Follow requests"
            onPress={() => navigation.navigate('FollowRequests')}
          />
        )}
        <ListRow
          icon="crown-outline"
          title="Subscription"
          value={isPremium ? 'Premium' : 'Free'}
          onPress={() => navigation.navigate('Subscription')}
        />
      </RowGroup>
    </>
  );
}

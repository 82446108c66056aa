import { useState, type ReactElement } from 'react';

import { Button, EmptyState, ListLayout, SearchField } from '@/components/common';
import { GolferLinkRow } from '@/components/social/GolferLinkRow';
import { useGolferSearch } from '@/hooks/useGolferSearch';
import { useTextShare } from '@/hooks/useTextShare';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';

export function GolferSearchScreen(): ReactElement {
  const shareText = useTextShare();
  const { username } = useAppSelector(selectAccount);
  const [text, setText] = useState('');
  const search = useGolferSearch(text);

  return (
    <ListLayout
      title="Find golfers"
      toolbar={
        <SearchField label="Username or name" value={text} onChangeText={setText} autoFocus />
      }
      items={search ? search.data : []}
      query={search ?? undefined}
      getKey={(golfer) => golfer.id}
      renderItem={(golfer) => <GolferLinkRow golfer={golfer} />}
      emptyState={
        <EmptyState
          icon="account-search-outline"
          title={search ? 'No golfer by that name' : 'Who do you play with?'}
          message={
            search
              ? 'Check the spelling, or send them your username.'
              : `Search by username or name. Friends can find you as @${username}.`
          }
        >
          <Button
            label="Share my username"
            icon="share-variant"
            variant="outlined"
            onPress={() => shareText(`Follow my golf on Tap-In. I'm @${username}.`)}
          />
        </EmptyState>
      }
    />
  );
}

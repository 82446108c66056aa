import { normalizeUsername } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  EmptyState,
  Icon,
  QueryStatus,
  SearchField,
  Sheet,
  Text,
} from '@/components/common';
import { GolferRow } from '@/components/social/GolferRow';
import { useFollowList } from '@/hooks/useFollowList';
import { useGolferSearch } from '@/hooks/useGolferSearch';
import type { CachedQuery } from '@/hooks/useOfflineCopy';
import type { UserListing } from '@/services/api/api';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';

/** The followed golfers who match `text`, which works offline, then the other search results. */
function useCandidates(text: string): CachedQuery<UserListing[]> {
  const userId = useAppSelector(selectAccount).id;
  const following = useFollowList({ userId, direction: 'following' });
  const search = useGolferSearch(text);
  if (!search) return following;

  const followedMatches = (following.data ?? []).filter(({ username, displayName }) =>
    `${username} ${displayName}`.toLowerCase().includes(normalizeUsername(text)),
  );
  if (followedMatches.length === 0) return search;

  const otherMatches = (search.data ?? []).filter(
    ({ id }) => !followedMatches.some((golfer) => golfer.id === id),
  );
  return { ...search, data: [...followedMatches, ...otherMatches] };
}

interface InviteGolferSheetProps {
  /** The golfers who are already in the group. */
  memberIds: (string | null)[];
  onSelect: (golfer: UserListing) => void;
  onClose: () => void;
}

function GolferPicker({ memberIds, onSelect }: InviteGolferSheetProps): ReactElement {
  const [text, setText] = useState('');
  const candidates = useCandidates(text);
  const isSearching = normalizeUsername(text) !== '';

  function renderGolfer(golfer: UserListing): ReactElement {
    if (memberIds.includes(golfer.id)) {
      return <GolferRow key={golfer.id} golfer={golfer} value="In the group" />;
    }
    return (
      <GolferRow
        key={golfer.id}
        golfer={golfer}
        trailing={<Icon name="plus-circle-outline" color="primary" />}
        onPress={() => onSelect(golfer)}
      />
    );
  }

  return (
    <>
      <SearchField label="Search by username" value={text} onChangeText={setText} />
      <Column style={styles.results}>
        <QueryStatus query={candidates} />
        {!isSearching && Boolean(candidates.data?.length) && (
          <Text variant="captionStrong" color="onSurfaceVariant">
            People you follow
          </Text>
        )}
        {candidates.data?.map(renderGolfer)}
        {candidates.data?.length === 0 && (
          <EmptyState
            icon="account-search-outline"
            title={isSearching ? 'No golfers found' : 'Who are you playing with?'}
            message={
              isSearching
                ? 'Check the username, or add them as a guest.'
                : 'Search for their username. People you follow show up here.'
            }
          />
        )}
      </Column>
    </>
  );
}

export function InviteGolferSheet(props: InviteGolferSheetProps): ReactElement {
  return (
    <Sheet
      title="Invite a golfer"
      subtitle="They score on their own phone."
      onClose={props.onClose}
    >
      <GolferPicker {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the search field in position while the number of results changes.
  results: { minHeight: 340 },
});

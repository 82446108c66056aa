import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Column, Icon, Row, Text } from '@/components/common';
import { CourseArtwork } from '@/components/map/CourseArtwork';
import type { Account } from '@/services/api/api';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatHandicapIndex } from '@/utils/formatGolf';

/** A longer name is set smaller, to keep it clear of the artwork. */
const LONG_NAME_LENGTH = 16;

/** Without `courseId` it draws the hills, as for any unmapped course. */
export function ProfileArtwork({ courseId = '' }: { courseId?: string }): ReactElement {
  return <CourseArtwork courseId={courseId} variant="backdrop" />;
}

interface ProfileHeroProps {
  golfer: Pick<Account, 'displayName' | 'username' | 'isPrivate'>;
  /** `undefined` when the profile is hidden or still loading. */
  handicapIndex: number | null | undefined;
}

export function ProfileHero({ golfer, handicapIndex }: ProfileHeroProps): ReactElement {
  const styles = useStyles();

  return (
    <Column gap="xxl" style={styles.hero}>
      <Row gap="md">
        <View style={styles.avatarRing}>
          <Avatar name={golfer.displayName} size={60} />
        </View>
        <Column flex={1}>
          <Text
            role="heading"
            variant={golfer.displayName.length > LONG_NAME_LENGTH ? 'titleSmall' : 'title'}
            color="onBrand"
            numberOfLines={2}
          >
            {golfer.displayName}
          </Text>
          <Row gap="xs">
            <Text color="onBrandVariant" numberOfLines={1} style={styles.username}>
              @{golfer.username}
            </Text>
            {golfer.isPrivate && (
              <Icon name="lock" size={15} color="onBrandVariant" label="Private account" />
            )}
          </Row>
        </Column>
      </Row>
      {handicapIndex !== undefined && (
        <Column>
          <Text variant="captionStrong" color="onBrandVariant">
            Handicap index
          </Text>
          <Text variant={handicapIndex === null ? 'titleSmall' : 'figureXLarge'} color="onBrand">
            {handicapIndex === null ? 'Not yet established' : formatHandicapIndex(handicapIndex)}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  avatarRing: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.brandAccent,
  },
  username: { flexShrink: 1 },
}));

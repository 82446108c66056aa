import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing, useAppTheme } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: Tone;
  onPress?: () => void;
}

/** An inline message: a result, a prompt or a failure. */
export function Notice({
  icon,
  title,
  message,
  tone = 'primary',
  onPress,
}: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, content } = TONE_COLORS[tone];
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <Card
      variant="tinted"
      onPress={onPress}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Row gap="md" role={tone === 'error' ? 'alert' : undefined}>
        <Icon name={icon} size={24} color={content} />
        <Column flex={1}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text variant={title ? 'caption' : 'label'} color={title ? 'onSurfaceVariant' : content}>
            {message}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-right" color={content} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.md },
});

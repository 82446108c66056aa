import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, HeroLayout, Text, type LayoutProps } from '@/components/common';
import { CourseArtwork } from '@/components/map/CourseArtwork';
import { HillsBackdrop } from '@/components/map/HillsBackdrop';

/** A longer title is set smaller. */
const LONG_TITLE_LENGTH = 16;

interface HeadlineLayoutProps extends Pick<
  LayoutProps,
  'children' | 'footer' | 'onBack' | 'onRefresh'
> {
  title: string;
  subtitle: string;
  /** The course to draw behind the title. */
  courseId?: string | null;
}

/** A page under a large title, over the hills or a course. */
export function HeadlineLayout({
  title,
  subtitle,
  courseId,
  ...layoutProps
}: HeadlineLayoutProps): ReactElement {
  return (
    <HeroLayout
      artwork={
        courseId ? <CourseArtwork courseId={courseId} variant="backdrop" /> : <HillsBackdrop />
      }
      hero={
        <Column style={styles.headline}>
          <Text
            role="heading"
            variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'titleLarge'}
            color="onBrand"
          >
            {title}
          </Text>
          <Text variant="bodyLarge" color="onBrand">
            {subtitle}
          </Text>
        </Column>
      }
      {...layoutProps}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the text clear of the flag.
  headline: { maxWidth: '76%' },
});

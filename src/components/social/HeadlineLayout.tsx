import type { ReactElement } from 'react';

import { Column, HeroLayout, Text, type LayoutProps } from '@/components/common';
import { CourseArtwork } from '@/components/map/CourseArtwork';
import { HillsBackdrop } from '@/components/map/HillsBackdrop';

interface HeadlineLayoutProps extends Pick<LayoutProps, 'children' | 'footer' | 'onBack'> {
  title: string;
  subtitle: string;
  /** The course to draw behind the title. */
  courseId?: string | null;
}

/** A short form under a large title, over the hills or a course. */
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
        <Column>
          <Text role="heading" variant="titleLarge" color="onBrand">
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

import type { ReactElement } from 'react';

import { Column, HeroLayout, Text, type LayoutProps } from '@/components/common';
import { CourseArtwork } from '@/components/map/CourseArtwork';

import { HillsBackdrop } from './HillsBackdrop';

interface AuthLayoutProps extends Pick<LayoutProps, 'children' | 'footer' | 'onBack'> {
  title: string;
  subtitle: string;
  /** The course to draw behind the title. */
  courseId?: string | null;
}

/** A step between Welcome and the first round. */
export function AuthLayout({
  title,
  subtitle,
  courseId,
  ...layoutProps
}: AuthLayoutProps): ReactElement {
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

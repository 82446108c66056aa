import type { ReactElement } from 'react';

import {
  Card,
  Column,
  DetailLayout,
  IconTile,
  Row,
  SectionHeader,
  Text,
} from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';

import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { title, icon, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <DetailLayout title={title}>
      <Card variant="brand">
        <Row gap="md">
          <IconTile icon={icon} tone="onBrand" />
          <Column flex={1}>
            <Text variant="bodyStrong" color="onBrand">
              {summary}
            </Text>
          </Column>
        </Row>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap="sm">
          <SectionHeader title={heading} />
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="bodyLarge" color="onSurfaceVariant">
              {paragraph}
            </Text>
          ))}
        </Column>
      ))}
    </DetailLayout>
  );
}

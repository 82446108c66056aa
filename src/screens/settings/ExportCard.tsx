import type { ReactElement, ReactNode } from 'react';

import { Card, Column, ErrorNotice, IconTile, Row, Text, type IconName } from '@/components/common';

interface ExportCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  description: string;
  error: unknown;
  children: ReactNode;
}

export function ExportCard({
  icon,
  title,
  subtitle,
  description,
  error,
  children,
}: ExportCardProps): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={icon} />
          <Column flex={1}>
            <Text role="heading" variant="titleSmall">
              {title}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {subtitle}
            </Text>
          </Column>
        </Row>
        <Text color="onSurfaceVariant">{description}</Text>
        <ErrorNotice error={error} />
        {children}
      </Column>
    </Card>
  );
}

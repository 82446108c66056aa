import type { ReactElement } from 'react';

import { Button, DetailLayout, EmptyState } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface UnavailableScreenProps {
  title: string;
  message: string;
}

/** Replaces a screen whose subject answered 404. */
export function UnavailableScreen({ title, message }: UnavailableScreenProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <DetailLayout>
      <EmptyState icon="eye-off-outline" title={title} message={message}>
        <Button label="Go back" variant="outlined" onPress={navigation.goBack} />
      </EmptyState>
    </DetailLayout>
  );
}

import { useState, type ReactElement } from 'react';

import { DetailLayout, ListRow, RowGroup, Sheet, Text } from '@/components/common';

import libraries from './generated/licenses.json';

export function LicensesScreen(): ReactElement {
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const selectedLibrary = libraries.find(({ name }) => name === selectedName);

  return (
    <DetailLayout title="Open-source licenses">
      <Text variant="bodyLarge" color="onSurfaceVariant">
        Tap-In is built on these projects. Thank you to everyone who makes them.
      </Text>
      <RowGroup>
        {libraries.map(({ name, license }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={license}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </RowGroup>
      {selectedLibrary && (
        <Sheet
          title={selectedLibrary.name}
          subtitle={selectedLibrary.license}
          onClose={() => setSelectedName(null)}
        >
          <Text variant="caption" color="onSurfaceVariant">
            {selectedLibrary.text}
          </Text>
        </Sheet>
      )}
    </DetailLayout>
  );
}

import { useState, type ReactElement } from 'react';

import { Button, RowGroup, SectionHeader } from '@/components/common';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

interface PagedSectionProps<Item> {
  title: string;
  items: readonly Item[];
  /** The element needs a `key`. */
  renderRow: (item: Item) => ReactElement;
}

/** A titled card of rows that grows a page at a time. It renders nothing without items. */
export function PagedSection<Item>({
  title,
  items,
  renderRow,
}: PagedSectionProps<Item>): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(items.length - rowCount, PAGE_SIZE);
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {items.slice(0, rowCount).map(renderRow)}
        {nextPageSize > 0 && (
          <Button
            label={`Show ${nextPageSize} more`}
            variant="text"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}

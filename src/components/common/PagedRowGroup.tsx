import { useState, type ReactElement } from 'react';

import { Button } from './Button';
import { RowGroup } from './RowGroup';
import { SectionHeader } from './SectionHeader';

const PAGE_SIZE = 20;

interface PagedRowGroupProps<Item> {
  title?: string;
  initialRowCount?: number;
  items: readonly Item[];
  /** The element needs a `key`. */
  renderRow: (item: Item) => ReactElement;
}

/** A card of rows that grows a page at a time. It renders nothing without items. */
export function PagedRowGroup<Item>({
  title,
  initialRowCount = 3,
  items,
  renderRow,
}: PagedRowGroupProps<Item>): ReactElement | null {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const nextPageSize = Math.min(items.length - rowCount, PAGE_SIZE);
  if (items.length === 0) return null;

  return (
    <>
      {title ? <SectionHeader title={title} /> : null}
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

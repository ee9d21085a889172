import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';

interface PagedRowsProps<Item> {
  items: Item[];
  /** Must return an element with a `key`. */
  renderItem(item: Item): ReactElement;
}

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 30;

/** Renders a long list a page at a time, for use inside a screen that already scrolls. */
export function PagedRows<Item>({ items, renderItem }: PagedRowsProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <Button
          variant="text"
          label={`Show ${nextCount} more`}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </>
  );
}

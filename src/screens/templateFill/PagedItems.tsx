import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';

interface PagedItemsProps<Item> {
  items: readonly Item[];
  pageSize: number;
  moreLabel: string;
  renderItem(item: Item, index: number): ReactElement;
}

/** Renders a page at a time, so that a very large template opens as quickly as a small one. */
export function PagedItems<Item>({
  items,
  pageSize,
  moreLabel,
  renderItem,
}: PagedItemsProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label={moreLabel}
          variant="quiet"
          size="small"
          icon="chevron-down"
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </>
  );
}

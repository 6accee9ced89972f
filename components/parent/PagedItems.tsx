import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

const INITIAL_ITEM_COUNT = 5;
const PAGE_SIZE = 20;

type PagedItemsProps<Item> = {
  items: Item[];
  moreLabel: string;
  renderItem: (item: Item) => ReactNode;
};

export function PagedItems<Item>({ items, moreLabel, renderItem }: PagedItemsProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {visibleCount < items.length && (
        <Button
          label={moreLabel}
          variant="link"
          isSmall
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

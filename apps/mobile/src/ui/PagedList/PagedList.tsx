import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

interface PagedListProps<Item> {
  /** All of them, in order. */
  items: readonly Item[];
  /** How many show at first, and how many more with each press. */
  pageSize: number;
  /** Gives it a key. */
  renderItem(item: Item): ReactNode;
}

/** The start of a list of any length, as siblings for the parent to space. */
export function PagedList<Item>({ items, pageSize, renderItem }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(pageSize);
  // About a screenful comes with the first frame, and the rest of the page after it.
  const drawn = useDeferredValue(shown, Math.ceil(pageSize / 3));
  return (
    <>
      {items.slice(0, drawn).map((item) => renderItem(item))}
      {drawn >= pageSize && items.length > drawn && (
        <Button
          testID="show-more"
          variant="text"
          label={`${t('common.expand')} (${items.length - drawn})`}
          onPress={() => setShown(shown + pageSize)}
        />
      )}
    </>
  );
}

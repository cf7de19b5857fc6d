import { useState, type ReactNode } from 'react';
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
  return (
    <>
      {items.slice(0, shown).map((item) => renderItem(item))}
      {items.length > shown && (
        <Button
          testID="show-more"
          variant="text"
          label={`${t('common.expand')} (${items.length - shown})`}
          onPress={() => setShown(shown + pageSize)}
        />
      )}
    </>
  );
}

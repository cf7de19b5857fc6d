import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createMatcher } from '@/domain/rooms/searchHome';
import { foldText } from '@/domain/text/foldText';

import { Field } from '../Field';
import { Text } from '../Text';

/** So few are quicker to read than to search. */
const MOST_UNSEARCHED = 12;

interface SearchableProps<Item> {
  /** Names the search field. */
  label: string;
  /** All of them, in order. */
  items: readonly Item[];
  /** The words that an item is found by. */
  getWords(item: Item): string;
  /** Draws those that match, if any do. */
  children(found: readonly Item[]): ReactNode;
  /** Of the search field. */
  testID?: string;
}

/** Puts a search field above a list once it is long, as siblings for the parent to space. */
export function Searchable<Item>(props: SearchableProps<Item>) {
  const { label, items, getWords, children, testID } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearching = query !== '';
  const words = useMemo(
    () => (isSearching ? items.map((item) => foldText(getWords(item))) : []),
    [isSearching, items, getWords],
  );
  const matches = createMatcher(query);
  const found = isSearching ? items.filter((_, index) => matches(words[index] ?? '')) : items;

  return (
    <>
      {(isSearching || items.length > MOST_UNSEARCHED) && (
        <Field
          isLabelHidden
          testID={testID}
          label={label}
          placeholder={label}
          value={query}
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={setQuery}
        />
      )}
      {found.length > 0 && children(found)}
      {found.length === 0 && isSearching && <Text tone="muted">{t('common.noMatch')}</Text>}
    </>
  );
}

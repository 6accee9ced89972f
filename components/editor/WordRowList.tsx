import { useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/ui/Button';
import { screenStyles } from '@/components/ui/Screen';
import { useFocusedInputScroll } from '@/components/ui/useFocusedInputScroll';
import type { RowError } from '@/domain/rowValidation';

import { draftActions, type DraftRow } from './listDraft';
import { WordRow, type WordRowHandlers } from './WordRow';

type WordRowListProps = WordRowHandlers & {
  rows: DraftRow[];
  errors: (RowError | undefined)[];
  /** Scrolls above the rows. */
  children: ReactElement;
};

export function WordRowList({ rows, errors, children, ...handlers }: WordRowListProps) {
  const listRef = useRef<FlatList<DraftRow>>(null);
  const scrollProps = useFocusedInputScroll((offset) =>
    listRef.current?.scrollToOffset({ offset }),
  );

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item, index }) => (
        <WordRow row={item} number={index + 1} error={errors[index]} {...handlers} />
      )}
      ListHeaderComponent={children}
      ListFooterComponent={
        <Button
          label="Add a word"
          icon="plus"
          variant="soft"
          isSmall
          onPress={() => handlers.dispatchDraft(draftActions.rowAdded())}
        />
      }
      {...scrollProps}
      // Clipping a focused text field closes the keyboard on Android.
      removeClippedSubviews={false}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenStyles.content}
    />
  );
}

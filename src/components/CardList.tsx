import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { useContentPadding } from '@/hooks/useContentPadding';
import { spacing } from '@/theme';

function CardGap(): ReactElement {
  return <View style={{ height: spacing.md }} />;
}

interface CardListProps<Item> extends FlashListProps<Item> {
  /** When it changes, the list scrolls back to the top. */
  scrollKey?: string;
}

/** A virtualised list of cards with the screen's content padding. */
export function CardList<Item>({ scrollKey, ...listProps }: CardListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollKey]);

  return (
    <FlashList
      ref={listRef}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={contentPadding}
      ItemSeparatorComponent={CardGap}
      keyboardShouldPersistTaps="handled"
      // The default would hold the old first row in place and hide a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

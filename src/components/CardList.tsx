import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useContentPadding } from '@/hooks/useContentPadding';
import { spacing } from '@/theme';

function CardGap(): ReactElement {
  return <View style={{ height: spacing.md }} />;
}

/** A virtualised list of cards with the screen's content padding. */
export function CardList<Item>(listProps: FlashListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <FlashList
      contentContainerStyle={contentPadding}
      ItemSeparatorComponent={CardGap}
      keyboardShouldPersistTaps="handled"
      // The default would hold the old first row in place and hide a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

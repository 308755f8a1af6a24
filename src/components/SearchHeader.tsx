import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from './BackButton';
import { HeaderBar } from './HeaderBar';
import { SearchField } from './SearchField';

/** The header of a search screen: the back button and the focused input. */
export function SearchHeader(fieldProps: ComponentProps<typeof SearchField>): ReactElement {
  return (
    <HeaderBar>
      <BackButton />
      <View style={styles.field}>
        <SearchField autoFocus {...fieldProps} />
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });

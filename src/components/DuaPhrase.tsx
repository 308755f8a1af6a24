import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DuaText } from '@/domain/duas/types';
import { useAppStore } from '@/store/StoresContext';
import { spacing } from '@/theme';

import { ArabicText } from './ArabicText';
import { Text } from './Text';

interface DuaPhraseProps {
  phrase: DuaText;
  isCentered?: boolean;
}

export function DuaPhrase({ phrase, isCentered = false }: DuaPhraseProps): ReactElement {
  const fontSize = useAppStore('settings', state => state.fontSize);
  const align = isCentered ? 'center' : undefined;
  return (
    <View style={styles.phrase}>
      <ArabicText size={fontSize} align={align}>
        {phrase.arabic}
      </ArabicText>
      <Text color="brandText" align={align}>
        {phrase.transliteration}
      </Text>
      <Text variant={isCentered ? 'translationStrong' : 'translation'} align={align}>
        {phrase.german}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ phrase: { gap: spacing.xs } });

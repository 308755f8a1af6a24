import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';

import { ArabicText } from '@/components/ArabicText';
import { Text } from '@/components/Text';
import { getSnippet } from '@/content/search';
import type { RelatedResult, VerseResult } from '@/domain/search/types';
import { useAppStore } from '@/store/StoresContext';

import { useStyles } from './SearchScreen.styles';

export function VerseSnippet({ result }: { result: VerseResult | RelatedResult }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const translation = useAppStore('settings', state => state.translation);
  const { script, segments, otherTranslation } = getSnippet(result, translation);
  const spans = segments.map(({ text, isHighlighted }, index) => (
    <NativeText key={index} style={isHighlighted && styles.highlight}>
      {text}
    </NativeText>
  ));

  if (script === 'arabic') return <ArabicText size={22}>{spans}</ArabicText>;
  return (
    <>
      <Text color="textSecondary">{spans}</Text>
      {otherTranslation && (
        <Text variant="caption" color="textTertiary">
          {t('search.otherTranslation', { name: t(`translations.${otherTranslation}.name`) })}
        </Text>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArabicText } from '@/components/ArabicText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatVerseLabel, getSurah } from '@/content/quran';
import { separateRootLetters, transliterateRoot } from '@/domain/lexicon/rootLetters';
import type { ListedResult } from '@/domain/search/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useStyles } from './SearchScreen.styles';
import { VerseSnippet } from './VerseSnippet';

interface ResultCardProps {
  result: ListedResult;
  onOpen: () => void;
}

export function ResultCard({ result, onOpen }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isRelated = result.matchType === 'meaning' || result.matchType === 'situation';

  function formatTitle(): string {
    if (result.matchType === 'root') return transliterateRoot(result.root.letters);
    if (!result.isWholeSurah) return formatVerseLabel(result.reference);
    const { number, nameTransliterated: surahName, nameGerman } = getSurah(result.reference.surah);
    return t('search.surahResult', { number, surahName, nameGerman });
  }

  function openResult(): void {
    onOpen();
    if (result.matchType === 'root') navigation.push('Root', { letters: result.root.letters });
    else navigation.push('Reader', result.reference);
  }

  return (
    <Card style={styles.result} onPress={openResult}>
      <View style={styles.resultHeader}>
        <Text variant="rowTitle">{formatTitle()}</Text>
        <Badge
          tone={isRelated ? 'gold' : 'brand'}
          label={t(`search.matchTypes.${result.matchType}`)}
        />
      </View>
      {result.matchType === 'root' ? (
        <View style={styles.resultHeader}>
          <Text color="textSecondary" style={styles.rootMeaning}>
            {`${result.root.meaning}\n${t('root.frequency', { occurrenceCount: result.root.occurrenceCount })}`}
          </Text>
          <ArabicText size={24} color="brandText">
            {separateRootLetters(result.root.letters)}
          </ArabicText>
        </View>
      ) : (
        <VerseSnippet result={result} />
      )}
    </Card>
  );
}

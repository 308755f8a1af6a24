import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PatternPanel } from '@/components/art/PatternPanel';
import { CardList } from '@/components/CardList';
import { DisclaimerLink } from '@/components/DisclaimerLink';
import { RootLetterTiles } from '@/components/quran/RootLetterTiles';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { listOccurrences, listWordFamily } from '@/content/lexicon';
import type { Lemma, Root } from '@/domain/lexicon/types';
import { decodeWordLocation } from '@/domain/lexicon/wordLocation';

import { OccurrenceCard } from './OccurrenceCard';
import { useStyles } from './RootScreen.styles';
import { WordFamily } from './WordFamily';

export function RootDetails({ root }: { root: Root }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedLemma, setSelectedLemma] = useState<Lemma | null>(null);
  const lemmas = useMemo(() => listWordFamily(root), [root]);
  const occurrences = useMemo(
    () => listOccurrences(selectedLemma ? [selectedLemma] : lemmas),
    [lemmas, selectedLemma],
  );
  return (
    <CardList
      data={occurrences}
      keyExtractor={String}
      renderItem={({ item }) => <OccurrenceCard {...decodeWordLocation(item)} />}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <PatternPanel gradient="deepGreen" style={styles.banner}>
            <RootLetterTiles letters={root.letters} />
            <Text variant="title4" color="onNight" align="center">
              {root.meaning}
            </Text>
          </PatternPanel>
          <SectionLabel>{t('root.family')}</SectionLabel>
          <WordFamily lemmas={lemmas} selectedLemma={selectedLemma} onSelect={setSelectedLemma} />
          <SectionLabel>{t('root.occurrences', { count: occurrences.length })}</SectionLabel>
        </View>
      }
      ListFooterComponent={DisclaimerLink}
    />
  );
}

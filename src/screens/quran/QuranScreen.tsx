import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList } from '@/components/CardList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';

import { ContinueReadingCard } from './ContinueReadingCard';
import { listJuzEntries, listSurahEntries } from './indexEntries';
import { IndexRow } from './IndexRow';
import { useStyles } from './QuranScreen.styles';
import { SearchButton } from './SearchButton';

const INDEX_TYPES = ['surahs', 'juz'] as const;

export function QuranScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [indexType, setIndexType] = useState<(typeof INDEX_TYPES)[number]>('surahs');
  const entries = useMemo(
    () => (indexType === 'surahs' ? listSurahEntries(t) : listJuzEntries(t)),
    [indexType, t],
  );
  return (
    <Screen>
      <TabHeader title={t('tabs.Quran')} />
      <CardList
        data={entries}
        keyExtractor={entry => entry.title}
        renderItem={({ item }) => <IndexRow entry={item} entryCount={entries.length} />}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SearchButton />
            <ContinueReadingCard />
            <SegmentedControl
              label={t('quran.indexLabel')}
              options={INDEX_TYPES.map(value => ({ value, label: t(`quran.${value}`) }))}
              value={indexType}
              onChange={setIndexType}
            />
          </View>
        }
      />
    </Screen>
  );
}

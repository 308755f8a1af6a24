import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList } from '@/components/CardList';
import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { TOPIC_CATEGORIES } from '@/domain/topics/topic';
import { useCurrentWeek } from '@/hooks/useCurrentDate';
import { useTopics } from '@/hooks/useTopics';
import { useAppStore } from '@/store/StoresContext';

import { useStyles } from './DiscoverScreen.styles';
import { TopicTile } from './TopicTile';
import { useLiveTopicSync } from './useLiveTopicSync';

const FILTERS = ['all', ...TOPIC_CATEGORIES] as const;

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const topics = useTopics();
  const currentWeek = useCurrentWeek();
  const isOffline = useAppStore('topics', state => state.isOffline);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  useLiveTopicSync();

  return (
    <Screen>
      <TabHeader title={t('tabs.Discover')} subtitle={t('discover.subtitle')} />
      <ChipRow
        label={t('discover.filterLabel')}
        options={FILTERS.map(value => ({ value, label: t(`discover.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {isOffline && (
        <View style={styles.banner}>
          <Notice icon={WifiOff} message={t('discover.offline')} />
        </View>
      )}
      <CardList
        key={filter}
        data={topics.filter(topic => filter === 'all' || topic.category === filter)}
        numColumns={2}
        keyExtractor={topic => topic.id}
        ItemSeparatorComponent={null}
        renderItem={({ item: topic, index }) => (
          <View style={index % 2 === 0 ? styles.leftCell : styles.rightCell}>
            <TopicTile topic={topic} isNew={topic.publishedWeek === currentWeek} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={CalendarClock}
            title={t('discover.emptyTitle')}
            message={t('discover.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

import Info from 'lucide-react-native/icons/info';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { TabHeader } from '@/components/TabHeader';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppStore } from '@/store/StoresContext';

import { PrayerTimesCard } from './PrayerTimesCard';
import { ToolTiles } from './ToolTiles';

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bookmarkCount = useAppStore('collection', state => state.bookmarks.length);
  return (
    <Screen>
      <TabHeader title={t('tabs.Tools')} subtitle={t('tools.subtitle')} />
      <ScrollContent>
        <PrayerTimesCard />
        <ToolTiles />
        <ListGroup>
          <LinkRow
            icon={Library}
            title={t('collection.title')}
            value={bookmarkCount > 0 ? bookmarkCount.toLocaleString('de') : undefined}
            onPress={() => navigation.navigate('Collection')}
          />
          <LinkRow
            icon={Settings}
            title={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <LinkRow
            icon={Info}
            title={t('disclaimer.title')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

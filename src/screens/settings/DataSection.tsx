import Archive from 'lucide-react-native/icons/archive';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import History from 'lucide-react-native/icons/history';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SwitchRow';
import { useClearSearchHistory } from '@/hooks/useClearSearchHistory';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppStore } from '@/store/StoresContext';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const clearSearchHistory = useClearSearchHistory();
  const { updateSettings, ...settings } = useAppStore('settings', state => state);
  return (
    <>
      <SectionLabel>{t('settings.data')}</SectionLabel>
      <ListGroup>
        <LinkRow
          icon={Archive}
          title={t('backup.title')}
          subtitle={t('settings.backupHint')}
          onPress={() => navigation.navigate('Backup')}
        />
        <SwitchRow
          icon={Sparkles}
          title={t('settings.semanticSearch')}
          subtitle={t('settings.semanticSearchHint')}
          isOn={settings.isSemanticSearchEnabled}
          onChange={isSemanticSearchEnabled => updateSettings({ isSemanticSearchEnabled })}
        />
        <SwitchRow
          icon={ChartColumn}
          title={t('settings.analytics')}
          subtitle={t('settings.analyticsHint')}
          isOn={settings.isAnalyticsEnabled}
          onChange={isAnalyticsEnabled => updateSettings({ isAnalyticsEnabled })}
        />
        <LinkRow
          icon={History}
          title={t('search.history.clearLabel')}
          hasChevron={false}
          onPress={clearSearchHistory}
        />
      </ListGroup>
    </>
  );
}

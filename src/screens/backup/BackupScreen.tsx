import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { spacing } from '@/theme';

import { useBackupActions } from './useBackupActions';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { notice, isPending, exportFile, importFile } = useBackupActions();
  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      <ScrollContent>
        <EmptyState icon={Archive} title={t('backup.heading')} message={t('backup.description')} />
      </ScrollContent>
      <Footer>
        <View style={styles.actions}>
          {notice && <Notice {...notice} />}
          <Button
            icon={Share2}
            label={t('backup.export')}
            disabled={isPending}
            onPress={exportFile}
          />
          <Button
            icon={Download}
            label={t('backup.import')}
            variant="secondary"
            disabled={isPending}
            onPress={importFile}
          />
        </View>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md } });

import { StatusBar } from 'expo-status-bar';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent } from '@/components/ScrollContent';
import { useColors, useIsDarkTheme } from '@/theme';

export function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={isDarkTheme ? 'light' : 'dark'} />
      <ScrollContent>
        <EmptyState icon={CloudAlert} title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('common.retry')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollContent>
    </SafeAreaView>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAppStore } from '@/store/StoresContext';
import { createThemedStyles, spacing } from '@/theme';

export function StorageErrorBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { errorByKey, dismissErrors, synchronizeStores } = useAppStore(
    'persistence',
    state => state,
  );
  const error = Object.values(errorByKey).find(Boolean);
  if (!error) return null;

  const canRetry = error === 'readFailed' || error === 'writeFailed';
  return (
    <Card style={styles.banner}>
      <Text role="alert" aria-live="assertive" variant="title4" color="dangerText">
        {t(`storage.${error}.title`)}
      </Text>
      <Text>{t(`storage.${error}.message`)}</Text>
      <View style={styles.actions}>
        {canRetry && (
          <TextButton label={t('common.retry')} color="dangerText" onPress={synchronizeStores} />
        )}
        <TextButton label={t('common.understood')} color="textSecondary" onPress={dismissErrors} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.dangerText,
    backgroundColor: colors.dangerSurface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
}));

import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/store/StoresContext';
import { createThemedStyles, spacing } from '@/theme';

/** Shows one kind of error at a time, with the data that it affects. */
export function StorageErrorBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { errorByKey, dismissError, synchronizeStores } = useAppStore(
    'persistence',
    state => state,
  );
  const error = Object.values(errorByKey).find(Boolean);

  useAnnouncement(error && t(`storage.${error}.title`));

  if (!error) return null;

  const affectedKeys = Object.keys(errorByKey).filter(key => errorByKey[key] === error);
  const affectedNames = Object.entries(t('storage.names', { returnObjects: true }))
    .filter(([segment]) => affectedKeys.some(key => key.split('.')[1] === segment))
    .map(([, name]) => name);
  const canRetry = error === 'readFailed' || error === 'writeFailed';
  return (
    <Card style={styles.banner}>
      <Text role="alert" variant="title4" color="dangerText">
        {t(`storage.${error}.title`)}
      </Text>
      <Text>{t(`storage.${error}.message`)}</Text>
      <Text variant="captionStrong">
        {t('storage.affected', { names: affectedNames.join(', ') })}
      </Text>
      <View style={styles.actions}>
        {canRetry && (
          <TextButton label={t('common.retry')} color="dangerText" onPress={synchronizeStores} />
        )}
        <TextButton
          label={t('common.understood')}
          color="textSecondary"
          onPress={() => affectedKeys.forEach(dismissError)}
        />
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

import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../Badge';

export function SourceBadge({ sourceName }: { sourceName: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Badge tone="gold" icon={ScrollText} label={t('common.basedOn', { sourceName })} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });

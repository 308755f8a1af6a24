import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { TIME_ICONS } from '@/components/prayer/timeIcons';
import { TIME_NAMES } from '@/domain/prayer/types';

import { CellText } from './CellText';
import { useStyles } from './PrayerMonthScreen.styles';

/** Hidden from screen readers, because each row names its times in full. */
export function ColumnHeadings(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.dayCell} />
      {TIME_NAMES.map(name => (
        <View key={name} style={styles.cell}>
          <Icon icon={TIME_ICONS[name]} size={18} color="brandText" />
          <CellText variant="small" color="textTertiary">
            {t(`prayer.month.columns.${name}`)}
          </CellText>
        </View>
      ))}
    </View>
  );
}

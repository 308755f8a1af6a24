import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArabicText } from '@/components/ArabicText';
import { Card } from '@/components/Card';
import { Pager } from '@/components/Pager';
import { Text } from '@/components/Text';
import { getElementAt } from '@/domain/getElementAt';
import { DHIKR_BY_ID, DHIKR_IDS } from '@/domain/tasbih/dhikr';
import { useAppStore } from '@/store/StoresContext';

import { styles } from './TasbihScreen.styles';

export function DhikrPicker(): ReactElement {
  const { t } = useTranslation();
  const dhikrId = useAppStore('tasbih', state => state.dhikrId);
  const setDhikr = useAppStore('tasbih', state => state.setDhikr);
  const dhikr = DHIKR_BY_ID[dhikrId];

  function moveByStep(step: 1 | -1): void {
    const index = (DHIKR_IDS.indexOf(dhikrId) + step + DHIKR_IDS.length) % DHIKR_IDS.length;
    setDhikr(getElementAt(DHIKR_IDS, index));
  }

  return (
    <Card variant="verse" style={styles.dhikr}>
      <Pager
        left={{ label: t('tasbih.previousDhikr'), onPress: () => moveByStep(-1) }}
        right={{ label: t('tasbih.nextDhikr'), onPress: () => moveByStep(1) }}
      >
        <ArabicText size={26} align="center">
          {dhikr.arabic}
        </ArabicText>
        <Text variant="title4" align="center">
          {dhikr.transliteration}
        </Text>
        <Text variant="caption" color="textTertiary" align="center">
          {dhikr.german}
        </Text>
      </Pager>
    </Card>
  );
}

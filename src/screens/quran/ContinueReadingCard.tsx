import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PatternPanel } from '@/components/art/PatternPanel';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getSurah } from '@/content/quran';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppStore } from '@/store/StoresContext';

import { useStyles } from './QuranScreen.styles';

export function ContinueReadingCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const position = useAppStore('reading', state => state.position);
  if (!position) return null;

  const { surah, ayah } = position;
  return (
    <Touchable onPress={() => navigation.navigate('Reader', { surah, ayah })}>
      <PatternPanel gradient="deepGreen" style={styles.continuePanel}>
        <View style={styles.grow}>
          <Text variant="label" color="coverText">
            {t('quran.continueReading')}
          </Text>
          <Text variant="title3" color="onNight">
            {t('quran.position', { surahName: getSurah(surah).nameTransliterated, ayah })}
          </Text>
        </View>
        <View style={styles.continueArrow}>
          <Icon icon={ArrowRight} color="onNight" />
        </View>
      </PatternPanel>
    </Touchable>
  );
}

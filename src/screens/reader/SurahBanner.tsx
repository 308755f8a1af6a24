import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArabicText } from '@/components/ArabicText';
import { PatternPanel } from '@/components/art/PatternPanel';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { getVerse } from '@/content/quran';
import type { Surah } from '@/domain/quran/types';
import { hasBasmalaHeading } from '@/domain/quran/verseText';
import { useAppStore } from '@/store/StoresContext';

import { useStyles } from './ReaderScreen.styles';

const BASMALA = { surah: 1, ayah: 1 };

interface SurahBannerProps {
  surah: Surah;
  onOpenIntroduction: () => void;
}

export function SurahBanner({ surah, onOpenIntroduction }: SurahBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontSize = useAppStore('settings', state => state.fontSize);
  return (
    <View style={styles.section}>
      <PatternPanel gradient="navy" style={styles.banner}>
        <ArabicText size={32} color="accent" align="center">
          {surah.nameArabic}
        </ArabicText>
        <Text role="heading" variant="title4" color="onNight" align="center">
          {surah.nameGerman}
        </Text>
        <Text variant="caption" color="onNightMuted" align="center">
          {t('quran.surahSummary', {
            description: t(`quran.${surah.revelation}`),
            verseCount: surah.verseCount,
          })}
        </Text>
        <TextButton
          icon={Info}
          label={t('reader.introduction')}
          variant="captionStrong"
          color="accent"
          onPress={onOpenIntroduction}
        />
      </PatternPanel>
      {hasBasmalaHeading(surah.number) && (
        <ArabicText size={fontSize} align="center">
          {getVerse(BASMALA).textArabic}
        </ArabicText>
      )}
    </View>
  );
}

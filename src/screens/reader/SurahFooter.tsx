import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { getSurah } from '@/content/quran';
import { type Surah, SURAH_COUNT } from '@/domain/quran/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function SurahFooter({ surah }: { surah: Surah }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLastSurah = surah.number === SURAH_COUNT;
  const nextSurah = getSurah(isLastSurah ? 1 : surah.number + 1);
  return (
    <Footer>
      <Button
        label={t(isLastSurah ? 'reader.firstSurah' : 'reader.nextSurah', {
          surahName: nextSurah.nameTransliterated,
        })}
        onPress={() => navigation.replace('Reader', { surah: nextSurah.number })}
      />
    </Footer>
  );
}

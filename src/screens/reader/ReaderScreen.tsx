import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundView } from '@/components/NotFoundView';
import { isExistingVerse, listSurahs } from '@/content/quran';
import type { StackScreenProps } from '@/navigation/routes';

import { SurahReader } from './SurahReader';

export function ReaderScreen({ route }: StackScreenProps<'Reader'>): ReactElement {
  const { t } = useTranslation();
  const { surah: surahNumber, ayah = 1 } = route.params;
  const surah = listSurahs()[surahNumber - 1];

  if (!surah || !isExistingVerse({ surah: surahNumber, ayah })) {
    const message = surah
      ? t('quran.verseRange', { surahName: surah.nameTransliterated, verseCount: surah.verseCount })
      : t('quran.surahRange');
    return <NotFoundView title={t('quran.verseNotFound')} message={message} />;
  }
  return <SurahReader key={`${surahNumber}:${ayah}`} surah={surah} initialAyah={ayah} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InputSheet } from '@/components/sheet/InputSheet';
import { isExistingVerse } from '@/content/quran';
import type { Surah } from '@/domain/quran/types';
import { parseInteger } from '@/domain/text/parseInteger';

interface JumpSheetProps {
  surah: Surah;
  onJump: (ayah: number) => void;
  onClose: () => void;
}

export function JumpSheet({ surah, onJump, onClose }: JumpSheetProps): ReactElement {
  const { t } = useTranslation();
  const { nameTransliterated: surahName, verseCount } = surah;

  function parseAyah(text: string): number | null {
    const ayah = parseInteger(text);
    return ayah !== null && isExistingVerse({ surah: surah.number, ayah }) ? ayah : null;
  }

  return (
    <InputSheet
      title={t('reader.jump.title')}
      label={t('reader.jump.label')}
      hint={t('quran.verseRange', { surahName, verseCount })}
      errorMessage={t('reader.jump.invalid', { verseCount })}
      submitLabel={t('reader.jump.submit')}
      keyboardType="number-pad"
      parseValue={parseAyah}
      onSubmit={onJump}
      onClose={onClose}
    />
  );
}

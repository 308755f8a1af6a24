import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { SheetTextField } from '@/components/sheet/SheetTextField';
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
  const [input, setInput] = useState('');
  const [isRejected, setIsRejected] = useState(false);
  const { nameTransliterated: surahName, verseCount } = surah;

  function submitInput(): void {
    const ayah = parseInteger(input);
    if (ayah === null || !isExistingVerse({ surah: surah.number, ayah })) {
      setIsRejected(true);
      return;
    }
    onJump(ayah);
    onClose();
  }

  return (
    <Sheet title={t('reader.jump.title')} onClose={onClose}>
      <SheetTextField
        label={t('reader.jump.label')}
        hint={t('quran.verseRange', { surahName, verseCount })}
        error={isRejected ? t('reader.jump.invalid', { verseCount }) : undefined}
        inputMode="numeric"
        autoFocus
        onChangeText={setInput}
        onSubmitEditing={submitInput}
      />
      <Button label={t('reader.jump.submit')} onPress={submitInput} />
    </Sheet>
  );
}

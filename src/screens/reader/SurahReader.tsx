import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/Screen';
import type { Surah } from '@/domain/quran/types';

import { ReaderHeader } from './ReaderHeader';
import type { ReaderSheet } from './sheets/readerSheet';
import { ReaderSheets } from './sheets/ReaderSheets';
import { VerseList } from './VerseList';

interface SurahReaderProps {
  surah: Surah;
  initialAyah: number;
}

export function SurahReader({ surah, initialAyah }: SurahReaderProps): ReactElement {
  const [sheet, setSheet] = useState<ReaderSheet | null>(null);
  // A jump remounts the list at its target, which avoids measuring the verses in between.
  const [jump, setJump] = useState({ id: 0, ayah: initialAyah });
  return (
    <Screen background="verseSurface">
      <ReaderHeader surah={surah} onOpenSheet={setSheet} />
      <VerseList
        key={jump.id}
        surah={surah}
        targetAyah={jump.ayah}
        selectedWord={sheet?.type === 'word' ? sheet : null}
        onOpenSheet={setSheet}
      />
      {sheet && (
        <ReaderSheets
          sheet={sheet}
          surah={surah}
          onChange={setSheet}
          onJump={ayah => setJump({ id: jump.id + 1, ayah })}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { AddToListSheet } from '@/components/collection/AddToListSheet';
import { NoteSheet } from '@/components/collection/NoteSheet';
import { WordSheet } from '@/components/quran/WordSheet';
import type { Surah } from '@/domain/quran/types';
import { formatVerseKey } from '@/domain/quran/verseReference';

import { ExplanationSheet } from './ExplanationSheet';
import { IntroductionSheet } from './IntroductionSheet';
import { JumpSheet } from './JumpSheet';
import { LayoutSheet } from './LayoutSheet';
import type { ReaderSheet } from './readerSheet';
import { VerseActionsSheet } from './VerseActionsSheet';

interface ReaderSheetsProps {
  sheet: ReaderSheet;
  surah: Surah;
  onChange: (sheet: ReaderSheet | null) => void;
  onJump: (ayah: number) => void;
}

export function ReaderSheets({ sheet, surah, onChange, onJump }: ReaderSheetsProps): ReactElement {
  const closeSheet = (): void => onChange(null);
  switch (sheet.type) {
    case 'layout':
      return <LayoutSheet onClose={closeSheet} />;
    case 'jump':
      return <JumpSheet surah={surah} onJump={onJump} onClose={closeSheet} />;
    case 'introduction':
      return <IntroductionSheet surah={surah} onClose={closeSheet} />;
    case 'actions':
      return <VerseActionsSheet verse={sheet.verse} onOpenSheet={onChange} onClose={closeSheet} />;
    case 'explanation':
      return <ExplanationSheet verse={sheet.verse} onClose={closeSheet} />;
    case 'lists':
      return (
        <AddToListSheet
          target={{ kind: 'verse', targetId: formatVerseKey(sheet.verse) }}
          onClose={closeSheet}
        />
      );
    case 'note':
      return (
        <NoteSheet
          target={{ kind: 'verse', targetId: formatVerseKey(sheet.verse) }}
          onClose={closeSheet}
        />
      );
    case 'word':
      return (
        <WordSheet
          verse={sheet.verse}
          position={sheet.position}
          onPositionChange={position => onChange({ ...sheet, position })}
          onClose={closeSheet}
        />
      );
  }
}

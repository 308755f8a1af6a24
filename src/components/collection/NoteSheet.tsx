import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type BookmarkTarget,
  countCharacters,
  MAX_NOTE_LENGTH,
  noteSchema,
} from '@/domain/collection/schemas';
import { useBookmark } from '@/hooks/useBookmark';
import { useToast } from '@/hooks/useToast';
import { useAppStore } from '@/store/StoresContext';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../sheet/Sheet';
import { SheetTextField } from '../sheet/SheetTextField';

interface NoteSheetProps {
  target: BookmarkTarget;
  onClose: () => void;
}

export function NoteSheet({ target, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const setNote = useAppStore('collection', state => state.setNote);
  const { bookmark, ensureBookmark } = useBookmark(target);
  const savedNote = bookmark?.note ?? '';
  const [draft, setDraft] = useState(savedNote);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasChanges = draft.trim() !== savedNote;
  const isValid = noteSchema.safeParse(draft).success;
  const counts = { length: countCharacters(draft.trim()), limit: MAX_NOTE_LENGTH };

  function saveNote(): void {
    const notedBookmark = ensureBookmark();
    if (!notedBookmark) return;
    setNote(notedBookmark.id, draft);
    showToast(t('note.saved'));
    onClose();
  }

  return (
    <Sheet
      title={t('note.title')}
      closesOnSwipe={!hasChanges}
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <SheetTextField
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        defaultValue={savedNote}
        hint={t('note.length', counts)}
        error={isValid ? undefined : t('note.tooLong', counts)}
        multiline
        onChangeText={setDraft}
      />
      {isConfirmingDiscard && (
        <Notice
          message={t('note.unsaved')}
          action={{ label: t('note.discard'), onPress: onClose }}
        />
      )}
      <Button label={t('common.save')} disabled={!isValid || !hasChanges} onPress={saveNote} />
    </Sheet>
  );
}

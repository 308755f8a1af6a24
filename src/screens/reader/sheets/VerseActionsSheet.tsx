import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Copy from 'lucide-react-native/icons/copy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share2 from 'lucide-react-native/icons/share-2';
import WholeWord from 'lucide-react-native/icons/whole-word';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, ActionTiles } from '@/components/ActionTiles';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { formatVerseLabel } from '@/content/quran';
import type { Verse } from '@/domain/quran/types';
import { formatVerseKey } from '@/domain/quran/verseReference';
import { getGermanText } from '@/domain/quran/verseText';
import { useBookmark } from '@/hooks/useBookmark';
import { useSharing } from '@/hooks/useSharing';
import { useAppStore } from '@/store/StoresContext';

import type { ReaderSheet } from './readerSheet';
import { TranslationComparison } from './TranslationComparison';

interface VerseActionsSheetProps {
  verse: Verse;
  onOpenSheet: (sheet: ReaderSheet) => void;
  onClose: () => void;
}

export function VerseActionsSheet({
  verse,
  onOpenSheet,
  onClose,
}: VerseActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { copyText, shareText } = useSharing();
  const translation = useAppStore('settings', state => state.translation);
  const { bookmark, toggleBookmark } = useBookmark({
    kind: 'verse',
    targetId: formatVerseKey(verse),
  });
  const quotation = t('reader.quotation', {
    arabic: verse.textArabic,
    german: getGermanText(verse, translation),
    reference: formatVerseLabel(verse),
    translator: t(`translations.${translation}.translator`),
  });

  function runAndClose(action: () => void): void {
    action();
    onClose();
  }

  const actions: Action[] = [
    {
      label: t(bookmark ? 'collection.deleteBookmark' : 'collection.addBookmark'),
      icon: bookmark ? BookmarkX : BookmarkIcon,
      onPress: () => runAndClose(toggleBookmark),
    },
    {
      label: t('lists.addItem'),
      icon: ListPlus,
      onPress: () => onOpenSheet({ type: 'lists', verse }),
    },
    {
      label: t(bookmark?.note ? 'note.edit' : 'note.add'),
      icon: PenLine,
      onPress: () => onOpenSheet({ type: 'note', verse }),
    },
    {
      label: t('reader.wordByWord'),
      icon: WholeWord,
      onPress: () => onOpenSheet({ type: 'word', verse, position: 1 }),
    },
    { label: t('common.copy'), icon: Copy, onPress: () => runAndClose(() => copyText(quotation)) },
    {
      label: t('common.share'),
      icon: Share2,
      onPress: () => runAndClose(() => shareText(quotation)),
    },
  ];

  return (
    <Sheet title={formatVerseLabel(verse)} onClose={onClose}>
      <Button
        icon={Lightbulb}
        label={t('reader.readExplanation')}
        onPress={() => onOpenSheet({ type: 'explanation', verse })}
      />
      <ActionTiles actions={actions} />
      <TranslationComparison verse={verse} />
    </Sheet>
  );
}

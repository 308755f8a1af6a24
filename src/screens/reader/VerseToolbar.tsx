import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BadgeButton } from '@/components/BadgeButton';
import { BookmarkButton } from '@/components/collection/BookmarkButton';
import { IconButton } from '@/components/IconButton';
import { NumberBadge } from '@/components/quran/NumberBadge';
import type { Verse } from '@/domain/quran/types';
import { formatVerseKey } from '@/domain/quran/verseReference';

import { useStyles } from './ReaderScreen.styles';
import type { ReaderSheet } from './sheets/readerSheet';

interface VerseToolbarProps {
  verse: Verse;
  hasExplanationButton: boolean;
  onOpenSheet: (sheet: ReaderSheet) => void;
}

export function VerseToolbar({
  verse,
  hasExplanationButton,
  onOpenSheet,
}: VerseToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <NumberBadge number={verse.ayah} />
      <View style={styles.grow} />
      {hasExplanationButton && (
        <BadgeButton
          icon={Lightbulb}
          label={t('reader.explanation')}
          aria-label={t('reader.explanationOf', { range: String(verse.ayah) })}
          onPress={() => onOpenSheet({ type: 'explanation', verse })}
        />
      )}
      <BookmarkButton kind="verse" targetId={formatVerseKey(verse)} variant="plain" isIndicator />
      <IconButton
        icon={Ellipsis}
        label={t('reader.verseActions', { ayah: verse.ayah })}
        variant="plain"
        color="textTertiary"
        onPress={() => onOpenSheet({ type: 'actions', verse })}
      />
    </View>
  );
}

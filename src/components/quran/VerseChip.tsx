import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { formatVerseLabel } from '@/content/quran';
import type { VerseReference } from '@/domain/quran/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { BadgeButton } from '../BadgeButton';

/** Opens the Reader at a verse. Going back returns to the current screen. */
export function VerseChip({ surah, ayah }: VerseReference): ReactElement {
  const navigation = useAppNavigation();
  return (
    <BadgeButton
      icon={BookOpen}
      label={formatVerseLabel({ surah, ayah })}
      onPress={() => navigation.push('Reader', { surah, ayah })}
    />
  );
}

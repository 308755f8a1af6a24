import { useTranslation } from 'react-i18next';

import { findDua } from '@/content/duas';
import { formatVerseLabel, getVerse, isExistingVerse } from '@/content/quran';
import type { Bookmark } from '@/domain/collection/schemas';
import { parseVerseKey } from '@/domain/quran/verseReference';
import { getGermanText } from '@/domain/quran/verseText';
import { useTopics } from '@/hooks/useTopics';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppStore } from '@/store/StoresContext';

interface BookmarkSummary {
  title: string;
  preview: string;
  openTarget(): void;
}

/** Describes a bookmark's target. Returns null when the target no longer exists. */
export function useBookmarkSummary({ kind, targetId }: Bookmark): BookmarkSummary | null {
  const { t } = useTranslation();
  const topics = useTopics();
  const navigation = useAppNavigation();
  const translation = useAppStore('settings', state => state.translation);

  function summarizeVerse(): BookmarkSummary | null {
    const reference = parseVerseKey(targetId);
    if (!reference || !isExistingVerse(reference)) return null;
    return {
      title: formatVerseLabel(reference),
      preview: getGermanText(getVerse(reference), translation),
      openTarget: () => navigation.push('Reader', reference),
    };
  }

  function summarizeDua(): BookmarkSummary | null {
    const dua = findDua(targetId);
    if (!dua) return null;
    return {
      title: dua.title,
      preview: dua.occasion,
      openTarget: () => navigation.navigate('DuaDetail', { duaId: dua.id }),
    };
  }

  function summarizeTopic(): BookmarkSummary | null {
    const topic = topics.find(({ id }) => id === targetId);
    if (!topic) return null;
    return {
      title: topic.title,
      preview: t(`discover.categoryLabels.${topic.category}`),
      openTarget: () => navigation.navigate('TopicPlayer', { topicId: topic.id }),
    };
  }

  if (kind === 'verse') return summarizeVerse();
  return kind === 'dua' ? summarizeDua() : summarizeTopic();
}

import { useTranslation } from 'react-i18next';

import { findDua } from '@/content/duas';
import { formatVerseLabel, getVerse, isExistingVerse } from '@/content/quran';
import { listBundledTopics } from '@/content/topics';
import type { Bookmark } from '@/domain/collection/schemas';
import { parseVerseKey } from '@/domain/quran/verseReference';
import { getGermanText } from '@/domain/quran/verseText';
import { listCurrentTopics } from '@/domain/topics/topicCache';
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
  const topicCache = useAppStore('topics', state => state.cache);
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
    // Includes later weeks, so that a clock that is set back marks no topic as removed.
    const topics = listCurrentTopics(listBundledTopics(), topicCache);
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

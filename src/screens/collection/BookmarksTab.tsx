import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { BookmarkKind } from '@/domain/collection/schemas';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppStore } from '@/store/StoresContext';

import { BookmarkList } from './BookmarkList';

const SOURCE_TABS = { verse: 'Quran', dua: 'Duas', topic: 'Discover' } as const;

/** The bookmarks of one kind, the newest first. */
export function BookmarksTab({ kind }: { kind: BookmarkKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bookmarks = useAppStore('collection', state => state.bookmarks);
  return (
    <BookmarkList
      bookmarks={bookmarks.filter(bookmark => bookmark.kind === kind).reverse()}
      emptyState={
        <EmptyState
          icon={BookmarkIcon}
          title={t(`collection.empty.${kind}.title`)}
          message={t(`collection.empty.${kind}.message`)}
        >
          <Button
            label={t(`collection.empty.${kind}.action`)}
            onPress={() => navigation.popTo('Tabs', { screen: SOURCE_TABS[kind] })}
          />
        </EmptyState>
      }
    />
  );
}

import { type ReactElement, useState } from 'react';

import { CardList } from '@/components/CardList';
import type { Bookmark } from '@/domain/collection/schemas';

import { BookmarkActionsSheet } from './BookmarkActionsSheet';
import { BookmarkCard } from './BookmarkCard';

interface BookmarkListProps {
  bookmarks: Bookmark[];
  emptyState: ReactElement;
  listId?: string;
}

export function BookmarkList({ bookmarks, emptyState, listId }: BookmarkListProps): ReactElement {
  const [selectedBookmark, setSelectedBookmark] = useState<Bookmark | null>(null);
  return (
    <>
      <CardList
        data={bookmarks}
        keyExtractor={bookmark => bookmark.id}
        renderItem={({ item }) => (
          <BookmarkCard bookmark={item} onOpenActions={setSelectedBookmark} />
        )}
        ListEmptyComponent={emptyState}
      />
      {selectedBookmark && (
        <BookmarkActionsSheet
          bookmark={selectedBookmark}
          listId={listId}
          onClose={() => setSelectedBookmark(null)}
        />
      )}
    </>
  );
}

import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useBookmark } from '@/hooks/useBookmark';

export function SaveTopicButton({ topicId }: { topicId: string }): ReactElement {
  const { t } = useTranslation();
  const { bookmark, ensureBookmark, toggleBookmark } = useBookmark({
    kind: 'topic',
    targetId: topicId,
  });
  return (
    <Button
      variant="secondary"
      icon={bookmark ? BookmarkCheck : BookmarkIcon}
      label={t(bookmark ? 'topic.saved' : 'topic.save')}
      onPress={bookmark ? toggleBookmark : ensureBookmark}
    />
  );
}

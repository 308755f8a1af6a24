import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookmarkTarget } from '@/domain/collection/schemas';
import { useBookmark } from '@/hooks/useBookmark';

import { IconButton, type IconButtonProps } from '../IconButton';

interface BookmarkButtonProps extends BookmarkTarget, Pick<IconButtonProps, 'variant'> {
  /** True renders nothing while the target has no bookmark. */
  isIndicator?: boolean;
}

export function BookmarkButton({
  kind,
  targetId,
  variant,
  isIndicator = false,
}: BookmarkButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { bookmark, toggleBookmark } = useBookmark({ kind, targetId });
  if (isIndicator && !bookmark) return null;
  return (
    <IconButton
      icon={BookmarkIcon}
      label={t(bookmark ? 'collection.deleteBookmark' : 'collection.addBookmark')}
      variant={variant}
      color="accentText"
      fill={bookmark ? 'accent' : 'transparent'}
      onPress={toggleBookmark}
    />
  );
}

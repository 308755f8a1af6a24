import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Bookmark } from '@/domain/collection/schemas';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useBookmarkSummary } from './useBookmarkSummary';

interface BookmarkCardProps {
  bookmark: Bookmark;
  onOpenActions: (bookmark: Bookmark) => void;
}

export const BookmarkCard = memo(function BookmarkCard({
  bookmark,
  onOpenActions,
}: BookmarkCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const summary = useBookmarkSummary(bookmark);
  const title = summary?.title ?? t('collection.unavailable');
  const openActions = (): void => onOpenActions(bookmark);
  return (
    <View>
      <Card style={styles.card} onPress={summary?.openTarget ?? openActions}>
        <Text
          variant="title4"
          color={summary ? 'textPrimary' : 'textTertiary'}
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="textSecondary" numberOfLines={3}>
          {summary?.preview ?? t('collection.unavailableMessage')}
        </Text>
        {bookmark.note !== undefined && (
          <View style={styles.note}>
            <Icon icon={PenLine} size={18} color="accentText" />
            <Text style={styles.noteText}>{bookmark.note}</Text>
          </View>
        )}
      </Card>
      <View style={styles.actions}>
        <IconButton
          icon={Ellipsis}
          label={t('collection.actions', { title })}
          variant="plain"
          color="textTertiary"
          onPress={openActions}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.xs },
  title: { marginRight: spacing.xxl },
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.accentSurface,
  },
  noteText: { flex: 1 },
  actions: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));

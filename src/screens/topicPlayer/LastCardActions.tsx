import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useBookmark } from '@/hooks/useBookmark';

import { styles } from './TopicPlayerScreen.styles';

interface LastCardActionsProps {
  topicId: string;
  onFinish: () => void;
}

export function LastCardActions({ topicId, onFinish }: LastCardActionsProps): ReactElement {
  const { t } = useTranslation();
  const { bookmark, ensureBookmark, toggleBookmark } = useBookmark({
    kind: 'topic',
    targetId: topicId,
  });
  return (
    <View style={styles.options}>
      <Button
        variant="secondary"
        icon={bookmark ? BookmarkCheck : BookmarkIcon}
        label={t(bookmark ? 'topic.saved' : 'topic.save')}
        onPress={bookmark ? toggleBookmark : ensureBookmark}
      />
      <Button label={t('common.done')} onPress={onFinish} />
    </View>
  );
}

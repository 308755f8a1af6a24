import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SourceBadge } from '@/components/quran/SourceBadge';
import { Text } from '@/components/Text';

interface CommentaryProps {
  label: string;
  title: string;
  textGerman: string;
  sourceName: string;
}

export function Commentary({
  label,
  title,
  textGerman,
  sourceName,
}: CommentaryProps): ReactElement {
  return (
    <>
      <View aria-live="polite">
        <Text variant="label" color="brandText">
          {label}
        </Text>
        <Text role="heading" variant="title3">
          {title}
        </Text>
      </View>
      <Text variant="translation" color="textSecondary">
        {textGerman}
      </Text>
      <SourceBadge sourceName={sourceName} />
    </>
  );
}

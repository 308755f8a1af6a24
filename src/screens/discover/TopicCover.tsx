import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ArabicText } from '@/components/ArabicText';
import { PatternPanel } from '@/components/art/PatternPanel';
import type { Topic } from '@/domain/topics/topic';
import { useServices } from '@/services/ServicesContext';

import { useStyles } from './DiscoverScreen.styles';

const CATEGORY_GRADIENTS = { root: 'green', language: 'navy', connection: 'gold' } as const;

/** The drawn cover. An image covers it once it has loaded, so a missing image leaves no gap. */
export function TopicCover({ topic }: { topic: Topic }): ReactElement {
  const styles = useStyles();
  const { api } = useServices();
  return (
    <PatternPanel gradient={CATEGORY_GRADIENTS[topic.category]} style={styles.cover}>
      <ArabicText size={32} color="coverText" align="center">
        {topic.coverText}
      </ArabicText>
      {topic.imageUrl !== undefined && (
        <Image
          source={api.resolveImageUrl(topic.imageUrl)}
          alt=""
          recyclingKey={topic.id}
          transition={200}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PatternPanel>
  );
}

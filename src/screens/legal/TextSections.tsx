import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface TextSectionsProps {
  sections: readonly { title: string; text: string }[];
}

export function TextSections({ sections }: TextSectionsProps): ReactElement[] {
  return sections.map(({ title, text }) => (
    <Card key={title} style={styles.card}>
      <Text role="heading" variant="title4">
        {title}
      </Text>
      <Text color="textSecondary" selectable>
        {text}
      </Text>
    </Card>
  ));
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface TextPageProps {
  title: string;
  sections: readonly { title: string; text: string }[];
  /** Shown below the sections. */
  children?: ReactNode;
}

export function TextPage({ title, sections, children }: TextPageProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        {sections.map(section => (
          <Card key={section.title} style={styles.card}>
            <Text role="heading" variant="title4">
              {section.title}
            </Text>
            <Text color="textSecondary" selectable>
              {section.text}
            </Text>
          </Card>
        ))}
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });

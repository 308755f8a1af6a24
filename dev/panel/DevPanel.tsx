import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { devControls, runDevCommand } from './devControls';

/** Sets the behaviour of the stand-ins. The last command of each group is highlighted. */
export function DevPanel(): ReactElement {
  const [lastCommands, setLastCommands] = useState<Record<string, string>>({});

  function selectCommand(group: string, command: string): void {
    runDevCommand(group, command);
    setLastCommands({ ...lastCommands, [group]: command });
  }

  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Text variant="title3">Dev panel</Text>
      {Object.entries(devControls).map(([group, commands]) => (
        <View key={group} style={styles.group}>
          <SectionLabel>{group}</SectionLabel>
          <View role="radiogroup" aria-label={group} style={styles.commands}>
            {Object.keys(commands).map(command => (
              <Chip
                key={command}
                label={command}
                isSelected={lastCommands[group] === command}
                onPress={() => selectCommand(group, command)}
              />
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.lg },
  group: { gap: spacing.xs },
  commands: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing, useColors } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const TONE_COLORS = {
  info: { background: 'accentSurface', emphasis: 'accentText', text: 'textPrimary' },
  success: { background: 'brandSurface', emphasis: 'brandText', text: 'textPrimary' },
  error: { background: 'dangerSurface', emphasis: 'dangerText', text: 'textPrimary' },
  night: { background: 'nightSurface', emphasis: 'accent', text: 'onNight' },
} as const;

export interface NoticeProps {
  message: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** An inline banner that says what happened and can offer the next step. */
export function Notice({ message, tone = 'info', icon = Info, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const { background, emphasis, text } = TONE_COLORS[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={emphasis} />
      <View style={styles.content}>
        <Text color={text}>{message}</Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={emphasis} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.input },
  content: { flex: 1 },
  action: { alignItems: 'flex-start', marginBottom: -spacing.sm },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useColors } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  brand: { background: 'brandSurface', content: 'brandText' },
  gold: { background: 'accentSurface', content: 'accentText' },
  accent: { background: 'accent', content: 'onAccent' },
} as const;

export interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: keyof typeof TONE_COLORS;
}

export function Badge({ label, icon, tone = 'brand' }: BadgeProps): ReactElement {
  const colors = useColors();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={15} color={content} />}
      <Text variant="captionStrong" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});

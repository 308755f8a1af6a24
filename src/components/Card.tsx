import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `verse` is the cream card with a gold border, for Arabic. */
  variant?: 'plain' | 'verse';
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ variant = 'plain', onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: spacing.lg, borderRadius: radii.card, boxShadow: `0 2px 6px ${colors.shadow}` },
  plain: { backgroundColor: colors.surface },
  verse: { backgroundColor: colors.verseSurface, borderWidth: 1, borderColor: colors.verseOutline },
}));

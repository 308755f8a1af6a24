import type { ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 14, button: 16, card: 18, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 620;

/** Fills a phone's width and becomes a centred column on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} satisfies ViewStyle;

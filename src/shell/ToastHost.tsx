import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAppStore } from '@/store/StoresContext';
import { createThemedStyles, radii, spacing } from '@/theme';

const MIN_DURATION_MS = 2000;
const UNDO_DURATION_MS = 8000;
const READING_TIME_PER_CHARACTER_MS = 60;

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { toast, hideToast } = useAppStore('toast', state => state);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingTime = Math.max(
      MIN_DURATION_MS,
      toast.message.length * READING_TIME_PER_CHARACTER_MS,
    );
    const timer = setTimeout(hideToast, toast.onUndo ? UNDO_DURATION_MS : readingTime);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  function undoAction(): void {
    toast?.onUndo?.();
    hideToast();
  }

  if (!toast) return null;
  return (
    <Animated.View role="status" entering={FadeInDown.duration(180)} style={styles.toast}>
      <Text variant="bodyStrong" color="onNight" style={styles.message}>
        {toast.message}
      </Text>
      {toast.onUndo && <TextButton label={t('common.undo')} color="accent" onPress={undoAction} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.nightOutline,
    backgroundColor: colors.nightRaised,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
}));

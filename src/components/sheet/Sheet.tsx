import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeOut, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

import { Text } from '../Text';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';
import { OpenSheetCountContext } from './SheetHost';
import { SheetSettledContext } from './SheetSettledContext';

// On Android, an exit animation can crash while a list scrolls, as after a jump to a verse.
const EXIT_ANIMATION = Platform.OS === 'ios' ? FadeOut.duration(150) : undefined;

interface SheetProps {
  children: ReactNode;
  /** Called when the user dismisses the sheet or leaves its screen. The owner then unmounts it. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** False when the children draw their own heading. Screen readers still announce the title. */
  showsTitle?: boolean;
  /** False keeps the screen behind the sheet readable. */
  dimsScreen?: boolean;
  /** False while `onClose` may keep the sheet open, because a swipe cannot be taken back. */
  closesOnSwipe?: boolean;
  /** When it changes, the content scrolls back to the top. */
  contentKey?: string;
}

/** A bottom sheet that is open for as long as it is mounted. It scrolls when it is too tall. */
export function Sheet({
  children,
  onClose,
  title,
  subtitle,
  showsTitle = true,
  dimsScreen = true,
  closesOnSwipe = true,
  contentKey,
}: SheetProps): ReactElement {
  const sheetId = useId();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const navigation = use(NavigationContext);
  const addOpenSheets = use(OpenSheetCountContext);
  const isScreenFocused = useIsFocused();
  const animatedIndex = useSharedValue(-1);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const [hasSettled, setHasSettled] = useState(false);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    addOpenSheets(1);
    return () => addOpenSheets(-1);
  }, [addOpenSheets]);

  useHardwareBack(onClose);

  useEffect(() => {
    if (!isScreenFocused) closeSheet();
  }, [isScreenFocused]);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  return (
    <Portal>
      {/* The portal's host has no keys, so it would reuse the previous sheet's state. */}
      <Animated.View
        key={sheetId}
        role="dialog"
        aria-modal
        aria-label={title}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <SheetBackdrop animatedIndex={animatedIndex} dimsScreen={dimsScreen} onPress={onClose} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          enablePanDownToClose={closesOnSwipe}
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.xl}
          onChange={() => setHasSettled(true)}
          onClose={onClose}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          style={{ marginHorizontal: Math.max(0, (frame.width - MAX_CONTENT_WIDTH) / 2) }}
        >
          <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
            {/* The portal renders outside the screen's navigation context. */}
            <NavigationContext value={navigation}>
              <View
                style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
              >
                {showsTitle && (
                  <View>
                    <Text role="heading" variant="title3">
                      {title}
                    </Text>
                    {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
                  </View>
                )}
                <SheetSettledContext value={hasSettled}>{children}</SheetSettledContext>
              </View>
            </NavigationContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg + spacing.xs },
});

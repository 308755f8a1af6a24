import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentRef, type ReactElement, use, useEffect, useRef } from 'react';
import { type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing, useColors } from '@/theme';

import { useFieldStyles } from '../field.styles';
import { Text } from '../Text';
import { SheetSettledContext } from './SheetSettledContext';

// The sheet's portal delivers props one render late, which would move a controlled input's cursor.
interface SheetTextFieldProps extends Omit<TextInputProps, 'value'> {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** A labelled input that takes the focus once its sheet is open, and stays above the keyboard. */
export function SheetTextField({
  label,
  hint,
  error,
  ...inputProps
}: SheetTextFieldProps): ReactElement {
  const colors = useColors();
  const styles = useFieldStyles();
  const isInvalid = error !== undefined;
  const message = error ?? hint;
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const hasSheetSettled = use(SheetSettledContext);

  useAnnouncement(error);
  useEffect(() => {
    if (hasSheetSettled) inputRef.current?.focus();
  }, [hasSheetSettled]);

  return (
    <View style={{ gap: spacing.xs }}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <View style={[styles.frame, isInvalid && styles.invalidFrame]}>
        <BottomSheetTextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </View>
      {message !== undefined && (
        <Text
          variant="caption"
          color={isInvalid ? 'dangerText' : 'textTertiary'}
          role={isInvalid ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

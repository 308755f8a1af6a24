import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';

import { Button } from '../Button';
import { Sheet } from './Sheet';
import { SheetTextField } from './SheetTextField';

/** Digits with a minus sign and a separator. The numeric keyboard of iOS has no minus sign. */
export const PUNCTUATED_NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface InputSheetProps<Value> extends Pick<TextInputProps, 'defaultValue' | 'keyboardType'> {
  title: string;
  label: string;
  hint: string;
  errorMessage: string;
  submitLabel?: string;
  /** Returns null for invalid text. */
  parseValue: (text: string) => Value | null;
  onSubmit: (value: Value) => void;
  onClose: () => void;
}

/** Asks for one value. Invalid text gets a message at the field and changes nothing. */
export function InputSheet<Value>({
  title,
  errorMessage,
  submitLabel,
  parseValue,
  onSubmit,
  onClose,
  ...fieldProps
}: InputSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(fieldProps.defaultValue ?? '');
  const [rejectedText, setRejectedText] = useState<string>();

  function submitText(): void {
    const value = parseValue(text);
    if (value === null) return setRejectedText(text);
    onSubmit(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetTextField
        {...fieldProps}
        error={text === rejectedText ? errorMessage : undefined}
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={submitLabel ?? t('common.apply')} onPress={submitText} />
    </Sheet>
  );
}

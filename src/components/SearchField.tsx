import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '@/theme';

import { useFieldStyles } from './field.styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'maxLength' | 'onSubmitEditing'
> {
  /** For screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame]}>
      <Icon icon={Search} size={20} color="textTertiary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textTertiary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('common.clearInput')}
          variant="plain"
          color="textTertiary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

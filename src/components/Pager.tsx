import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { IconButton, type IconButtonProps } from './IconButton';

type PagerButton = Pick<IconButtonProps, 'label' | 'onPress' | 'disabled'>;

interface PagerProps {
  left: PagerButton;
  right: PagerButton;
  children: ReactNode;
}

/** Content between two arrow buttons. */
export function Pager({ left, right, children }: PagerProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton variant="tinted" icon={ChevronLeft} {...left} />
      <View aria-live="polite" style={styles.content}>
        {children}
      </View>
      <IconButton variant="tinted" icon={ChevronRight} {...right} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
});

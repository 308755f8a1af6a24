import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface LinkRowProps extends Omit<ListRowProps, 'children'> {
  onPress: () => void;
  /** False for a row that acts at once instead of opening something. */
  hasChevron?: boolean;
  disabled?: boolean;
}

export function LinkRow({
  onPress,
  hasChevron = true,
  disabled,
  ...rowProps
}: LinkRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} disabled={disabled}>
      <ListRow {...rowProps}>
        {hasChevron && <Icon icon={ChevronRight} size={20} color="textTertiary" />}
      </ListRow>
    </Touchable>
  );
}

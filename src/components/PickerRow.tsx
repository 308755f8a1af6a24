import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import { LinkRow } from './LinkRow';
import type { SelectionProps } from './selection';
import { OptionSheet } from './sheet/OptionSheet';

interface PickerRowProps<Value> extends SelectionProps<Value> {
  icon?: LucideIcon;
}

/** A row that shows the current choice and opens a sheet with the options. */
export function PickerRow<Value>({ icon, ...selection }: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find(option => option.value === selection.value);
  return (
    <>
      <LinkRow
        icon={icon}
        title={selection.label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import type { LucideIcon } from 'lucide-react-native';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

/** The props of every single-choice control. */
export interface SelectionProps<Value> {
  /** The name of the choice, also for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParamList } from './routes';

/** The typed navigation of the root stack. Tab screens inherit its actions. */
export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}

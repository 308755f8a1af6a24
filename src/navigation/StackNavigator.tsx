import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BackupScreen } from '@/screens/backup/BackupScreen';
import { CollectionListScreen } from '@/screens/collection/CollectionListScreen';
import { CollectionScreen } from '@/screens/collection/CollectionScreen';
import { DuaDetailScreen } from '@/screens/duaDetail/DuaDetailScreen';
import { DisclaimerScreen } from '@/screens/legal/DisclaimerScreen';
import { PrivacyScreen } from '@/screens/legal/PrivacyScreen';
import { NotFoundScreen } from '@/screens/notFound/NotFoundScreen';
import { ReaderScreen } from '@/screens/reader/ReaderScreen';
import { RootScreen } from '@/screens/root/RootScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Reader" component={ReaderScreen} />
      <Stack.Screen name="Root" component={RootScreen} />
      <Stack.Screen name="DuaDetail" component={DuaDetailScreen} />
      <Stack.Screen name="Collection" component={CollectionScreen} />
      <Stack.Screen name="CollectionList" component={CollectionListScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}

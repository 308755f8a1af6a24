import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BackupScreen } from '@/screens/backup/BackupScreen';
import { CitySearchScreen } from '@/screens/citySearch/CitySearchScreen';
import { CollectionListScreen } from '@/screens/collection/CollectionListScreen';
import { CollectionScreen } from '@/screens/collection/CollectionScreen';
import { CrisisHelpScreen } from '@/screens/crisisHelp/CrisisHelpScreen';
import { DuaDetailScreen } from '@/screens/duaDetail/DuaDetailScreen';
import { DisclaimerScreen } from '@/screens/legal/DisclaimerScreen';
import { ImprintScreen } from '@/screens/legal/ImprintScreen';
import { PrivacyScreen } from '@/screens/legal/PrivacyScreen';
import { TermsScreen } from '@/screens/legal/TermsScreen';
import { NotFoundScreen } from '@/screens/notFound/NotFoundScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { PrayerCalculationScreen } from '@/screens/prayerCalculation/PrayerCalculationScreen';
import { PrayerMonthScreen } from '@/screens/prayerMonth/PrayerMonthScreen';
import { PrayerTimesScreen } from '@/screens/prayerTimes/PrayerTimesScreen';
import { QiblaScreen } from '@/screens/qibla/QiblaScreen';
import { ReaderScreen } from '@/screens/reader/ReaderScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { RootScreen } from '@/screens/root/RootScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TasbihScreen } from '@/screens/tasbih/TasbihScreen';
import { TopicPlayerScreen } from '@/screens/topicPlayer/TopicPlayerScreen';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

// On iOS 26, the back swipe would otherwise start anywhere and take the topic player's card swipe.
const SLIDE_UP_OPTIONS = {
  animation: 'slide_from_bottom',
  fullScreenGestureEnabled: false,
} as const;

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Reader" component={ReaderScreen} />
      <Stack.Screen name="Root" component={RootScreen} />
      <Stack.Screen name="DuaDetail" component={DuaDetailScreen} />
      <Stack.Screen name="Collection" component={CollectionScreen} />
      <Stack.Screen name="CollectionList" component={CollectionListScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="CrisisHelp" component={CrisisHelpScreen} />
      <Stack.Screen name="TopicPlayer" component={TopicPlayerScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="PrayerTimes" component={PrayerTimesScreen} />
      <Stack.Screen name="PrayerMonth" component={PrayerMonthScreen} />
      <Stack.Screen name="PrayerCalculation" component={PrayerCalculationScreen} />
      <Stack.Screen name="CitySearch" component={CitySearchScreen} />
      <Stack.Screen name="Qibla" component={QiblaScreen} />
      <Stack.Screen name="Tasbih" component={TasbihScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Imprint" component={ImprintScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Today: undefined;
  Discover: undefined;
  Quran: undefined;
  Duas: undefined;
  Tools: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Reader: { surah: number; ayah?: number };
  Root: { letters: string };
  DuaDetail: { duaId: string };
  Collection: undefined;
  CollectionList: { listId: string };
  Search: undefined;
  CrisisHelp: undefined;
  TopicPlayer: { topicId: string };
  Paywall: undefined;
  PrayerTimes: undefined;
  PrayerMonth: undefined;
  PrayerCalculation: undefined;
  CitySearch: undefined;
  Qibla: undefined;
  Tasbih: undefined;
  Reminders: undefined;
  Settings: undefined;
  Backup: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
  Terms: undefined;
  Imprint: undefined;
  NotFound: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

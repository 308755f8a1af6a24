import type { LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from './routes';

/** Deep links such as versweise://quran/2/255. Each screen validates its own parameters. */
export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['versweise://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: { path: '', alias: ['today'] },
          Discover: 'topics',
          Quran: 'quran',
          Duas: 'duas',
          Tools: 'tools',
        },
      },
      Reader: { path: 'quran/:surah/:ayah?', parse: { surah: Number, ayah: Number } },
      Root: 'roots/:letters',
      DuaDetail: 'duas/:duaId',
      Collection: 'collection',
      Search: 'search',
      CrisisHelp: 'help',
      TopicPlayer: 'topics/:topicId',
      Paywall: 'premium',
      PrayerTimes: 'prayer-times',
      PrayerMonth: 'prayer-times/month',
      PrayerCalculation: 'prayer-times/calculation',
      CitySearch: 'city',
      Qibla: 'qibla',
      Tasbih: 'tasbih',
      Reminders: 'reminders',
      Settings: 'settings',
      Backup: 'backup',
      Disclaimer: 'disclaimer',
      Privacy: 'privacy',
      Terms: 'terms',
      Imprint: 'imprint',
      NotFound: '*',
    },
  },
};

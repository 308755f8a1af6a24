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
          Quran: 'quran',
          Duas: 'duas',
          Tools: 'tools',
        },
      },
      Reader: { path: 'quran/:surah/:ayah?', parse: { surah: Number, ayah: Number } },
      Root: 'roots/:letters',
      DuaDetail: 'duas/:duaId',
      Collection: 'collection',
      Settings: 'settings',
      Backup: 'backup',
      Disclaimer: 'disclaimer',
      Privacy: 'privacy',
      NotFound: '*',
    },
  },
};

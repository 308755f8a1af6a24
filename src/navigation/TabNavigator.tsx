import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscoverScreen } from '@/screens/discover/DiscoverScreen';
import { DuasScreen } from '@/screens/duas/DuasScreen';
import { QuranScreen } from '@/screens/quran/QuranScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { ToolsScreen } from '@/screens/tools/ToolsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useReminderTaps } from './useReminderTaps';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'Today', component: TodayScreen, Icon: Sun },
  { name: 'Discover', component: DiscoverScreen, Icon: Sparkles },
  { name: 'Quran', component: QuranScreen, Icon: BookOpen },
  { name: 'Duas', component: DuasScreen, Icon: HandHeart },
  { name: 'Tools', component: ToolsScreen, Icon: Compass },
] as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  useReminderTaps();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TABS.map(({ name, component, Icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';

import type { TimeName } from '@/domain/prayer/types';

export const TIME_ICONS: Record<TimeName, LucideIcon> = {
  fajr: CloudMoon,
  sunrise: Sunrise,
  dhuhr: Sun,
  asr: CloudSun,
  maghrib: Sunset,
  isha: Moon,
};

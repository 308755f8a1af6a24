import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplets from 'lucide-react-native/icons/droplets';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import Plane from 'lucide-react-native/icons/plane';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';

import type { DuaCategory } from '@/domain/duas/types';

export const CATEGORY_ICONS: Record<DuaCategory, LucideIcon> = {
  morning: Sunrise,
  evening: Sunset,
  'in-prayer': HandHeart,
  'after-prayer': CircleDashed,
  sleep: Moon,
  food: Utensils,
  'home-mosque': House,
  travel: Plane,
  distress: CloudRain,
  'illness-grief': HeartPulse,
  forgiveness: Droplets,
  family: Users,
  knowledge: GraduationCap,
  quran: BookOpen,
};

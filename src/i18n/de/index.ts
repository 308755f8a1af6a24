import { collection } from './collection';
import { common } from './common';
import { duas } from './duas';
import { legal } from './legal';
import { onboarding } from './onboarding';
import { quran } from './quran';
import { settings } from './settings';
import { today } from './today';

export const de = {
  ...collection,
  ...common,
  ...duas,
  ...legal,
  ...onboarding,
  ...quran,
  ...settings,
  ...today,
};

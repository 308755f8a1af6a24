import { collection } from './collection';
import { common } from './common';
import { discover } from './discover';
import { duas } from './duas';
import { legal } from './legal';
import { onboarding } from './onboarding';
import { prayer } from './prayer';
import { premium } from './premium';
import { quran } from './quran';
import { search } from './search';
import { settings } from './settings';
import { today } from './today';
import { tools } from './tools';

export const de = {
  ...collection,
  ...common,
  ...discover,
  ...duas,
  ...legal,
  ...onboarding,
  ...prayer,
  ...premium,
  ...quran,
  ...search,
  ...settings,
  ...today,
  ...tools,
};

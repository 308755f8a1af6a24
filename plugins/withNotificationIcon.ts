import { cp } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

const SOURCE_PATH = 'assets/notification-icon.png';
// The source has 96 px, which is 24 dp at this density. Android scales it down for the others.
const DRAWABLE_PATH = 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds the drawable that the notification service names, because notifee has no config plugin. */
export default function withNotificationIcon(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async modConfig => {
      const { projectRoot } = modConfig.modRequest;
      await cp(path.join(projectRoot, SOURCE_PATH), path.join(projectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);
}

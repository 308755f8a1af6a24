import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

/** expo-task-manager always declares the `fetch` mode, but the background task uses `processing`. */
export default function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, modConfig => {
    modConfig.modResults.UIBackgroundModes = ['processing'];
    return modConfig;
  });
}

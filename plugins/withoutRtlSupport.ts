import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/**
 * expo-localization turns mirroring off only once its module has loaded. This flag also covers the
 * layout before that, and Android's own views.
 */
export default function withoutRtlSupport(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
}

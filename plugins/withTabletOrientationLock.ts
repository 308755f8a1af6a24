import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const PROPERTY_ATTRIBUTES = {
  'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
  'android:value': 'true',
};

/**
 * The qibla needle assumes portrait orientation. Android 16 ignores that lock on tablets unless the
 * manifest has this property, which applies up to target SDK 36.
 */
export default function withTabletOrientationLock(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, modConfig => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    Object.assign(activity, { property: [{ $: PROPERTY_ATTRIBUTES }] });
    return modConfig;
  });
}

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

const httpsUrlSchema = z.url().startsWith('https://');
const developmentUrlSchema = z.url({ protocol: /^https?$/ }).optional();

/** Expo CLI sets NODE_ENV to production for an export and for the bundle of a release build. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isProduction = process.env.NODE_ENV === 'production';
  const schema = isProduction ? httpsUrlSchema : developmentUrlSchema;
  if (schema.safeParse(apiUrl).success) return apiUrl;

  const requirement = isProduction
    ? "A production build needs the content server's https:// URL"
    : "A development build needs the content server's http:// or https:// URL";
  const actualValue = apiUrl === undefined ? 'not set' : `"${apiUrl}"`;
  throw new Error(
    `${requirement}, but EXPO_PUBLIC_API_URL is ${actualValue}. Set it in .env; see docs/release.md.`,
  );
}

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, extra: { ...config.extra, apiUrl: readApiUrl() } };
}

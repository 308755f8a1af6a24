import Constants from 'expo-constants';
import { z } from 'zod';

const extraSchema = z.object({
  apiUrl: z.url(),
  /** Absent until the publisher enters their details in app.json. */
  publisher: z
    .object({
      name: z.string(),
      address: z.string(),
      email: z.string(),
      /** Further legally required lines, such as the representative, register and VAT ID. */
      details: z.string().optional(),
    })
    .optional(),
});

const configSchema = z.object({ version: z.string(), extra: extraSchema });

interface AppConfig extends z.infer<typeof extraSchema> {
  version: string;
}

/** Reads the values that the build embeds from the Expo app config. */
export function getAppConfig(): AppConfig {
  const { version, extra } = configSchema.parse(Constants.expoConfig);
  return { version, ...extra };
}

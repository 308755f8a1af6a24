import Constants from 'expo-constants';
import { z } from 'zod';

const publisherSchema = z.object({
  name: z.string(),
  address: z.string(),
  email: z.string(),
  /** Further legally required lines, such as the representative, the register and the VAT ID. */
  details: z.array(z.string()).default([]),
});

const appConfigSchema = z.object({
  version: z.string(),
  apiUrl: z.url().default('http://localhost:8000'),
  /** Absent until the publisher enters their details in app.json. */
  publisher: publisherSchema.optional(),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Reads the values that the build embeds from the Expo app config. */
export function readAppConfig(): AppConfig {
  return appConfigSchema.parse({
    version: Constants.expoConfig?.version,
    ...Constants.expoConfig?.extra,
  });
}

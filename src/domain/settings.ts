import { z } from 'zod';

import { TRANSLATIONS } from './quran/types';

export const MIN_FONT_SIZE = 14;
export const MAX_FONT_SIZE = 32;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const TEXT_LAYERS = ['showsArabic', 'showsTransliteration', 'showsGerman'] as const;

export const settingsSchema = z.object({
  installId: z.uuid(),
  hasCompletedOnboarding: z.boolean(),
  appearance: z.enum(APPEARANCES),
  translation: z.enum(TRANSLATIONS),
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
  showsArabic: z.boolean(),
  showsTransliteration: z.boolean(),
  showsGerman: z.boolean(),
  showsWordByWord: z.boolean(),
  showsInlineNotes: z.boolean(),
  isSemanticSearchEnabled: z.boolean(),
  isAnalyticsEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type TextLayer = (typeof TEXT_LAYERS)[number];

export function createDefaultSettings(installId: string): Settings {
  return {
    installId,
    hasCompletedOnboarding: false,
    appearance: 'system',
    translation: 'bubenheim',
    fontSize: 28,
    showsArabic: true,
    showsTransliteration: true,
    showsGerman: true,
    showsWordByWord: false,
    showsInlineNotes: false,
    isSemanticSearchEnabled: true,
    isAnalyticsEnabled: false,
  };
}

/** The last visible layer cannot be hidden, because the Reader would be empty. */
export function isOnlyVisibleLayer(settings: Settings, layer: TextLayer): boolean {
  return TEXT_LAYERS.every(otherLayer => settings[otherLayer] === (otherLayer === layer));
}

import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArabicText } from '@/components/ArabicText';
import { ListGroup } from '@/components/ListGroup';
import { PickerRow } from '@/components/PickerRow';
import { FontSizeRow } from '@/components/quran/FontSizeRow';
import { TextLayerRow } from '@/components/quran/TextLayerRow';
import { SectionLabel } from '@/components/SectionLabel';
import { getVerse } from '@/content/quran';
import { TRANSLATIONS } from '@/domain/quran/types';
import { APPEARANCES, MAX_FONT_SIZE } from '@/domain/settings';
import { useAppStore } from '@/store/StoresContext';
import { ARABIC_LINE_HEIGHT_RATIO, createThemedStyles, spacing } from '@/theme';

const PREVIEW_VERSE = { surah: 1, ayah: 2 };

export function ReadingSection(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { updateSettings, ...settings } = useAppStore('settings', state => state);
  return (
    <>
      <SectionLabel>{t('settings.reading')}</SectionLabel>
      <ListGroup>
        <ArabicText size={settings.fontSize} align="center" style={styles.preview}>
          {getVerse(PREVIEW_VERSE).textArabic}
        </ArabicText>
        <FontSizeRow />
        <PickerRow
          icon={Languages}
          label={t('reading.translation')}
          options={TRANSLATIONS.map(value => ({
            value,
            label: t(`translations.${value}.name`),
            description: t(`translations.${value}.translator`),
          }))}
          value={settings.translation}
          onChange={translation => updateSettings({ translation })}
        />
        <TextLayerRow layer="showsGerman" />
        <TextLayerRow layer="showsTransliteration" />
        <PickerRow
          icon={SunMoon}
          label={t('settings.appearance')}
          options={APPEARANCES.map(value => ({ value, label: t(`settings.appearances.${value}`) }))}
          value={settings.appearance}
          onChange={appearance => updateSettings({ appearance })}
        />
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    padding: spacing.xs,
    // A constant line height keeps the stepper under the finger while the size changes.
    lineHeight: MAX_FONT_SIZE * ARABIC_LINE_HEIGHT_RATIO,
    backgroundColor: colors.verseSurface,
  },
}));

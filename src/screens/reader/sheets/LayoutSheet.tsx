import Lightbulb from 'lucide-react-native/icons/lightbulb';
import WholeWord from 'lucide-react-native/icons/whole-word';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FontSizeRow } from '@/components/quran/FontSizeRow';
import { TextLayerRow } from '@/components/quran/TextLayerRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/sheet/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { TRANSLATIONS } from '@/domain/quran/types';
import { TEXT_LAYERS } from '@/domain/settings';
import { useAppStore } from '@/store/StoresContext';
import { spacing } from '@/theme';

export function LayoutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { updateSettings, ...settings } = useAppStore('settings', state => state);
  return (
    <Sheet title={t('reader.layout')} dimsScreen={false} onClose={onClose}>
      <View style={styles.rows}>
        <FontSizeRow />
        {TEXT_LAYERS.map(layer => (
          <TextLayerRow key={layer} layer={layer} />
        ))}
        <SwitchRow
          icon={WholeWord}
          title={t('reader.wordByWord')}
          isOn={settings.showsWordByWord}
          disabled={!settings.showsArabic}
          onChange={showsWordByWord => updateSettings({ showsWordByWord })}
        />
        <SwitchRow
          icon={Lightbulb}
          title={t('reading.showsInlineNotes')}
          isOn={settings.showsInlineNotes}
          onChange={showsInlineNotes => updateSettings({ showsInlineNotes })}
        />
      </View>
      <SegmentedControl
        label={t('reading.translation')}
        options={TRANSLATIONS.map(value => ({ value, label: t(`translations.${value}.name`) }))}
        value={settings.translation}
        onChange={translation => updateSettings({ translation })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });

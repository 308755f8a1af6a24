import AudioLines from 'lucide-react-native/icons/audio-lines';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOnlyVisibleLayer, type TextLayer } from '@/domain/settings';
import { useAppStore } from '@/store/StoresContext';

import { SwitchRow } from '../SwitchRow';

const LAYER_ICONS = {
  showsArabic: BookOpenText,
  showsTransliteration: AudioLines,
  showsGerman: Type,
};

export function TextLayerRow({ layer }: { layer: TextLayer }): ReactElement {
  const { t } = useTranslation();
  const settings = useAppStore('settings', state => state);
  return (
    <SwitchRow
      icon={LAYER_ICONS[layer]}
      title={t(`reading.${layer}`)}
      isOn={settings[layer]}
      disabled={isOnlyVisibleLayer(settings, layer)}
      onChange={isOn => settings.updateSettings({ [layer]: isOn })}
    />
  );
}

import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '@/components/BackButton';
import { HeaderBar } from '@/components/HeaderBar';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getJuzNumber } from '@/content/quran';
import type { Surah } from '@/domain/quran/types';
import { useAppStore } from '@/store/StoresContext';

import { useStyles } from './ReaderScreen.styles';
import type { ReaderSheet } from './sheets/readerSheet';

interface ReaderHeaderProps {
  surah: Surah;
  onOpenSheet: (sheet: ReaderSheet) => void;
}

export function ReaderHeader({ surah, onOpenSheet }: ReaderHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const juzNumber = useAppStore('reading', ({ position }) =>
    getJuzNumber(position?.surah === surah.number ? position : { surah: surah.number, ayah: 1 }),
  );
  return (
    <HeaderBar>
      <BackButton />
      <Touchable
        aria-label={t('reader.jump.open', { surahName: surah.nameTransliterated })}
        onPress={() => onOpenSheet({ type: 'jump' })}
        style={styles.title}
      >
        <View style={styles.titleRow}>
          <Text variant="title4">{surah.nameTransliterated}</Text>
          <Icon icon={ChevronDown} size={16} color="textTertiary" />
        </View>
        <Text variant="caption" color="textTertiary" align="center">
          {t('reader.subtitle', { surahNumber: surah.number, juzNumber })}
        </Text>
      </Touchable>
      <IconButton
        icon={ALargeSmall}
        label={t('reader.layout')}
        onPress={() => onOpenSheet({ type: 'layout' })}
      />
    </HeaderBar>
  );
}

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useAppStore } from '@/store/StoresContext';

import { Counter } from './Counter';
import { DhikrPicker } from './DhikrPicker';
import { TargetPicker } from './TargetPicker';
import { styles } from './TasbihScreen.styles';

export function TasbihScreen(): ReactElement {
  const { t } = useTranslation();
  const resetCount = useAppStore('tasbih', state => state.resetCount);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  return (
    <Screen>
      <ScreenHeader
        title={t('tasbih.title')}
        action={
          <IconButton
            icon={RotateCcw}
            label={t('tasbih.reset.open')}
            onPress={() => setIsConfirmingReset(true)}
          />
        }
      />
      {/* A bounce would cancel a tap whose finger moves slightly. */}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <DhikrPicker />
        <Counter />
      </ScrollView>
      <Footer>
        <TargetPicker />
      </Footer>
      {isConfirmingReset && (
        <ConfirmSheet
          title={t('tasbih.reset.question')}
          message={t('tasbih.reset.message')}
          confirmLabel={t('tasbih.reset.confirm')}
          onConfirm={resetCount}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}

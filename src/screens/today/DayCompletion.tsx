import CircleCheck from 'lucide-react-native/icons/circle-check';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useAppStore } from '@/store/StoresContext';

import { ClosingDuaSheet } from './ClosingDuaSheet';
import { useStyles } from './TodayScreen.styles';

interface DayCompletionProps {
  date: string;
  duaId: string;
}

export function DayCompletion({ date, duaId }: DayCompletionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompleted = useAppStore('dayCompletions', state => state.isDayCompleted(date));
  const completeDay = useAppStore('dayCompletions', state => state.completeDay);
  const trackEvent = useAnalytics();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmDua(): void {
    if (!isCompleted) trackEvent('day_completed');
    completeDay(date, duaId);
    setIsSheetOpen(false);
  }

  return (
    <>
      {isCompleted ? (
        <Card style={styles.completion} onPress={() => setIsSheetOpen(true)}>
          <Icon icon={CircleCheck} size={28} color="brandText" />
          <View style={styles.grow}>
            <Text variant="title4" color="brandText">
              {t('today.completed')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('today.readDuaAgain')}
            </Text>
          </View>
        </Card>
      ) : (
        <Button icon={MoonStar} label={t('today.finishDay')} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <ClosingDuaSheet
          duaId={duaId}
          onConfirm={confirmDua}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

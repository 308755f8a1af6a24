import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '@/components/Footer';
import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { TIME_ICONS } from '@/components/prayer/timeIcons';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { InputSheet, PUNCTUATED_NUMBER_KEYBOARD } from '@/components/sheet/InputSheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { PRAYERS } from '@/domain/prayer/types';
import { parseReminderTime } from '@/domain/reminders/reminderTime';
import { useReminderControls } from '@/hooks/useReminderControls';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/StoresContext';

const DEFAULT_REMINDER_TIME = '08:00';

export function RemindersScreen({ navigation }: StackScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation();
  const { locationMode, notify, reminderTime, setReminderTime } = useAppStore(
    'prayerSettings',
    state => state,
  );
  const { notice, setPrayerReminder, setVerseReminder } = useReminderControls();
  const [isEnteringTime, setIsEnteringTime] = useState(false);
  const [restoredTime, setRestoredTime] = useState(DEFAULT_REMINDER_TIME);
  const hasLocation = locationMode !== 'none';

  function toggleVerseReminder(isOn: boolean): void {
    if (reminderTime !== null) setRestoredTime(reminderTime);
    void setVerseReminder(isOn ? restoredTime : null);
  }

  return (
    <Screen>
      <ScreenHeader title={t('reminders.title')} />
      <ScrollContent>
        <SectionLabel>{t('prayer.title')}</SectionLabel>
        {!hasLocation && (
          <Notice
            icon={MapPin}
            message={t('reminders.needsLocation')}
            action={{
              label: t('location.chooseCity'),
              onPress: () => navigation.navigate('CitySearch'),
            }}
          />
        )}
        <ListGroup>
          {PRAYERS.map(prayer => (
            <SwitchRow
              key={prayer}
              icon={TIME_ICONS[prayer]}
              title={t(`prayer.names.${prayer}`)}
              isOn={notify[prayer]}
              disabled={!hasLocation}
              onChange={isOn => setPrayerReminder(prayer, isOn)}
            />
          ))}
        </ListGroup>
        <SectionLabel>{t('today.verse.label')}</SectionLabel>
        <ListGroup>
          <SwitchRow
            icon={BookOpen}
            title={t('reminders.daily')}
            isOn={reminderTime !== null}
            onChange={toggleVerseReminder}
          />
          {reminderTime !== null && (
            <LinkRow
              icon={Clock}
              title={t('reminders.time.label')}
              value={t('reminders.time.value', { time: reminderTime })}
              onPress={() => setIsEnteringTime(true)}
            />
          )}
        </ListGroup>
        <Text variant="caption" color="textTertiary">
          {t('reminders.description')}
        </Text>
      </ScrollContent>
      {notice && (
        <Footer>
          <Notice {...notice} />
        </Footer>
      )}
      {isEnteringTime && (
        <InputSheet
          title={t('reminders.time.title')}
          label={t('reminders.time.label')}
          hint={t('reminders.time.hint')}
          errorMessage={t('reminders.time.invalid')}
          defaultValue={reminderTime ?? undefined}
          keyboardType={PUNCTUATED_NUMBER_KEYBOARD}
          parseValue={parseReminderTime}
          onSubmit={setReminderTime}
          onClose={() => setIsEnteringTime(false)}
        />
      )}
    </Screen>
  );
}

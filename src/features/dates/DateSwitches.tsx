import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { Banner } from '@/ui/Banner';
import { CardList } from '@/ui/Card';
import { SwitchRow } from '@/ui/SwitchRow';
import { useAction } from '@/ui/useAction';
import { useOpenSettingsAction } from '@/ui/useOpenSettingsAction';

import type { DateFormValues } from './dateFormValues';

export function DateSwitches({ control }: { control: Control<DateFormValues> }) {
  const { t } = useI18n();
  const { calendar } = useServices();
  const openSettingsAction = useOpenSettingsAction();
  const confirmedField = useController({ control, name: 'confirmedWithClerk' }).field;
  const calendarField = useController({ control, name: 'isInCalendar' }).field;
  const [isCalendarDenied, setIsCalendarDenied] = useState(false);

  const changeCalendar = useAction(async (isOn: boolean) => {
    const isDenied = isOn && (await calendar.requestPermission()) !== 'granted';
    setIsCalendarDenied(isDenied);
    calendarField.onChange(isOn && !isDenied);
  }, t('dates.form.calendarFailed'));

  return (
    <>
      <CardList>
        <SwitchRow
          title={t('dates.confirmed')}
          subtitle={t('dates.form.confirmedHint')}
          isOn={confirmedField.value}
          onChange={confirmedField.onChange}
        />
        <SwitchRow
          title={t('dates.form.calendar')}
          subtitle={t('dates.form.calendarHint')}
          isOn={calendarField.value}
          onChange={changeCalendar}
        />
      </CardList>
      {isCalendarDenied && (
        <Banner
          icon={CalendarOff}
          message={t('dates.form.calendarDenied')}
          action={openSettingsAction}
          isAnnounced
        />
      )}
    </>
  );
}

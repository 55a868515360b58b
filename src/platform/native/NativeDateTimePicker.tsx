import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '../views';

type Mode = DateTimePickerProps['mode'];

/** A day without a daylight saving change, so that every time of day exists on it. */
const TIME_MODE_DATE = '2000-01-15';
const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function parseValue(mode: Mode, value: string): Date {
  return DateTime.fromISO(
    mode === 'date' ? `${value}T12:00` : `${TIME_MODE_DATE}T${value}`,
  ).toJSDate();
}

function formatValue(mode: Mode, date: Date): string {
  // The phone's locale may use other digits or another calendar.
  return DateTime.fromJSDate(date).toFormat(FORMATS[mode], { locale: 'en-US' });
}

/** Uses the imperative API, because the library's component resets the dialog on each render. */
function AndroidDialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  const getInitialDate = useEffectEvent(() => parseValue(mode, value));
  const closeDialog = useEffectEvent((date?: Date) => {
    if (date) onChange(formatValue(mode, date));
    onClose();
  });
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosInlinePicker(props: DateTimePickerProps) {
  const { mode, value, locale, accessibilityLabel, onChange, inlineFooter } = props;
  return (
    <View style={styles.container}>
      <SystemDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={parseValue(mode, value)}
        locale={locale}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, date) => onChange(formatValue(mode, date))}
        style={styles.picker}
      />
      {inlineFooter}
    </View>
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidDialogPicker : IosInlinePicker;

const styles = StyleSheet.create({
  container: { gap: 8 },
  picker: { alignSelf: 'center' },
});

import { DateTime } from 'luxon';
import { StyleSheet, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '@/platform/views';

import { useSystemColors } from './systemColors';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** An inline picker that takes its value as text, such as `2027-01-21` or `09:30`. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, accessibilityLabel, onChange, inlineFooter } = props;
  const colors = useSystemColors();

  function handleChangeText(text: string) {
    const dateTime = DateTime.fromFormat(text, FORMATS[mode], { zone: 'utc' });
    if (dateTime.isValid && dateTime.toFormat(FORMATS[mode]) === text) onChange(text);
  }

  return (
    <View style={styles.container}>
      <TextInput
        aria-label={`${accessibilityLabel} picker`}
        defaultValue={value}
        onChangeText={handleChangeText}
        style={[styles.input, { backgroundColor: colors.control, color: colors.text }]}
      />
      {inlineFooter}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  input: { minHeight: 48, padding: 12, borderRadius: 12, fontSize: 20, textAlign: 'center' },
});

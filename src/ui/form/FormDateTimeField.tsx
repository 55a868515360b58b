import CalendarIcon from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getLocalDate } from '@/i18n/localDateTime';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';

import { Button, IconButton } from '../Button';
import { Row } from '../layout';
import { ScrollTarget } from '../ScrollTarget';
import { useIsLocked } from '../useIsLocked';
import { Field, type FieldLabelProps } from './Field';
import { PickerButton } from './PickerButton';
import type { FormFieldProps } from './TextField';

const INITIAL_PICKER_TIME = '09:00';

type FormDateTimeFieldProps<Values extends FieldValues> = FormFieldProps<Values, string | null> &
  FieldLabelProps & { mode: 'date' | 'time' };

/** Edits a `YYYY-MM-DD` or `HH:mm` value, which is null until the tenant chooses one. */
export function FormDateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  ...labelProps
}: FormDateTimeFieldProps<Values>) {
  const { t, format, locale } = useI18n();
  const { DateTimePicker, clock } = useServices();
  const {
    field: { ref, onChange, ...field },
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const isLocked = useIsLocked();
  // An Android picker is a dialog, which would stay above the app lock.
  if (isLocked && isOpen) setIsOpen(false);

  const { label, isOptional } = labelProps;
  const value = field.value as string | null;
  const isDate = mode === 'date';
  const formatValue = isDate ? format.weekdayDate : format.time;
  const initialValue = isDate ? getLocalDate(clock.getTimeMs()) : INITIAL_PICKER_TIME;
  const pickerValue = value ?? initialValue;

  function confirmPickerValue() {
    onChange(pickerValue);
    setIsOpen(false);
  }

  return (
    <Field {...labelProps} error={error?.message} focusRef={ref}>
      <Row gap="xs">
        <PickerButton
          label={label}
          text={value === null ? null : formatValue(value)}
          placeholder={t(isDate ? 'common.chooseDate' : 'common.chooseTime')}
          icon={isDate ? CalendarIcon : Clock}
          hasError={error !== undefined}
          isActive={isOpen}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(!isOpen);
          }}
        />
        {isOptional && value !== null && (
          <IconButton
            accessibilityLabel={t('common.clearField', { label })}
            icon={X}
            onPress={() => {
              onChange(null);
              setIsOpen(false);
            }}
          />
        )}
      </Row>
      {isOpen && (
        <ScrollTarget>
          <DateTimePicker
            mode={mode}
            value={pickerValue}
            locale={locale}
            accessibilityLabel={label}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
            inlineFooter={
              <Button
                label={t('common.done')}
                variant="secondary"
                isCompact
                onPress={confirmPickerValue}
              />
            }
          />
        </ScrollTarget>
      )}
    </Field>
  );
}

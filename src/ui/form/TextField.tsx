import { useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { joinSentences } from '../joinSentences';
import { fontFamilies, typography } from '../tokens';
import { useColors } from '../useColors';
import { Field, type FieldFocusRef, type FieldLabelProps, useInputStyle } from './Field';

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'multiline'
  | 'placeholder'
  | 'onSubmitEditing'
>;

interface TextFieldProps extends FieldLabelProps, InputProps {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  focusRef?: FieldFocusRef;
}

/** It has no `maxLength`, which would cut pasted text without a message. */
export function TextField({
  label,
  isOptional,
  hint,
  error,
  focusRef,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const inputStyle = useInputStyle({ hasError: error !== undefined, isActive: isFocused });
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error} focusRef={focusRef}>
      <TextInput
        aria-label={label}
        accessibilityHint={joinSentences([error, hint])}
        autoComplete="off"
        maxFontSizeMultiplier={typography.body.maxScale}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyle,
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
        ]}
        {...inputProps}
      />
    </Field>
  );
}

export interface FormFieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values, string> & FieldLabelProps & InputProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      focusRef={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.regular, fontSize: typography.body.fontSize },
  multiline: { minHeight: 132, maxHeight: 260, textAlignVertical: 'top' },
});

import {
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type Control,
  useController,
} from 'react-hook-form';

import { type Choice, RadioGroup } from '../RadioGroup';
import { SegmentedControl } from '../SegmentedControl';
import { Field, type FieldLabelProps } from './Field';

interface FormChoiceFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldLabelProps {
  control: Control<Values>;
  name: Name;
  choices: Choice<FieldPathValue<Values, Name>>[];
  variant: 'radio' | 'segmented';
  /** Set when a heading above the field already shows the label. */
  isLabelHidden?: boolean;
}

export function FormChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  choices,
  variant,
  label,
  isLabelHidden,
  ...labelProps
}: FormChoiceFieldProps<Values, Name>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const ChoiceGroup = variant === 'radio' ? RadioGroup : SegmentedControl;
  return (
    <Field
      {...labelProps}
      label={isLabelHidden ? undefined : label}
      error={fieldState.error?.message}
      focusRef={ref}
    >
      <ChoiceGroup accessibilityLabel={label} choices={choices} value={value} onChange={onChange} />
    </Field>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { IconButton } from '@/ui/Button';
import { Field } from '@/ui/form/Field';
import { PickerButton } from '@/ui/form/PickerButton';
import { Row } from '@/ui/layout';

interface ExpandingFieldProps<Value> {
  label: string;
  /** The formatted value, or null while nothing is chosen. */
  text: string | null;
  placeholder: string;
  icon: LucideIcon;
  onChange: (value: Value | null) => void;
  renderChoices: (choose: (value: Value) => void) => ReactNode;
}

/** An optional field that shows its choices below itself while it is open. */
export function ExpandingField<Value>({
  onChange,
  renderChoices,
  ...buttonProps
}: ExpandingFieldProps<Value>) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const { label, text } = buttonProps;

  function setValue(value: Value | null) {
    onChange(value);
    setIsOpen(false);
  }

  function toggleChoices() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} isOptional>
      <Row gap="xs">
        <PickerButton {...buttonProps} isActive={isOpen} onPress={toggleChoices} />
        {text !== null && (
          <IconButton
            accessibilityLabel={t('common.clearField', { label })}
            icon={X}
            onPress={() => setValue(null)}
          />
        )}
      </Row>
      {isOpen && renderChoices(setValue)}
    </Field>
  );
}

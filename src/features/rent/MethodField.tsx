import Banknote from 'lucide-react-native/icons/banknote';
import { type Control, useController } from 'react-hook-form';

import { PAYMENT_METHODS, type PaymentMethod } from '@/data/rent/rentRepository';
import { useI18n } from '@/i18n/useI18n';
import { RadioGroup } from '@/ui/RadioGroup';

import { ExpandingField } from './ExpandingField';
import type { RentFormValues } from './rentForm';

export function MethodField({ control }: { control: Control<RentFormValues> }) {
  const { t } = useI18n();
  const { value, onChange } = useController({ control, name: 'method' }).field;
  const label = t('rent.form.method');
  const choices = PAYMENT_METHODS.map((method) => ({
    value: method,
    label: t(`rent.methods.${method}`),
  }));
  return (
    <ExpandingField<PaymentMethod>
      label={label}
      text={value && t(`rent.methods.${value}`)}
      placeholder={t('rent.form.chooseMethod')}
      icon={Banknote}
      onChange={onChange}
      renderChoices={(choose) => (
        <RadioGroup
          accessibilityLabel={label}
          choices={choices}
          value={value ?? undefined}
          onChange={choose}
        />
      )}
    />
  );
}

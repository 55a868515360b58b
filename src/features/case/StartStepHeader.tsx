import { type Href, useRouter } from 'expo-router';

import { useI18n } from '@/i18n/useI18n';
import { StepHeader } from '@/ui/StepHeader';

const STEP_COUNT = 3;

export function StartStepHeader({ step, previousHref }: { step: number; previousHref: Href }) {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <StepHeader
      label={t('onboarding.step', { step, stepCount: STEP_COUNT })}
      fraction={step / STEP_COUNT}
      // After a restart the previous step is not in the stack, and `dismissTo` then replaces.
      onBack={() => router.dismissTo(previousHref)}
    />
  );
}

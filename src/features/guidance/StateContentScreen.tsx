import { useRouter } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import type { StateContent } from '@/content/types';
import { useStateContent } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { UnlistedStateNotice } from '@/ui/UnlistedStateNotice';

interface StateContentScreenProps {
  title: string;
  children: (content: StateContent) => ReactNode;
}

/** A screen that has content only for a listed state. */
export function StateContentScreen({ title, children }: StateContentScreenProps) {
  const { t } = useI18n();
  const router = useRouter();
  const content = useStateContent();
  if (!content)
    return (
      <Screen title={title}>
        <UnlistedStateNotice />
      </Screen>
    );
  return (
    <Screen title={title}>
      {children(content)}
      <Button
        label={t('defenses.talkToLegalAid')}
        icon={Phone}
        variant="secondary"
        onPress={() => router.dismissTo('/help')}
      />
    </Screen>
  );
}

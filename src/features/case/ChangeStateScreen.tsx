import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useCase, useChangeState } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useAction } from '@/ui/useAction';
import { useConfirm } from '@/ui/useConfirm';

import { StateChoices } from './StateChoices';

export function ChangeStateScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const confirm = useConfirm();
  const showToast = useToast();
  const changeState = useChangeState();
  const savedState = useCase().state;
  const [state, setState] = useState(savedState);

  const saveState = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('caseDetails.state.confirmTitle'),
      message: t('caseDetails.state.consequence'),
      confirmLabel: t('caseDetails.state.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await changeState(state);
    showToast(t('caseDetails.state.changed'));
    router.back();
  });

  return (
    <Screen
      title={t('settings.changeState')}
      footer={
        <Button
          label={t('caseDetails.state.save')}
          isDisabled={state === savedState}
          onPress={saveState}
        />
      }
    >
      <Text color="textSecondary">{t('caseDetails.state.consequence')}</Text>
      <StateChoices state={state} onChange={setState} />
    </Screen>
  );
}

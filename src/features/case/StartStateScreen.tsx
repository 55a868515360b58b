import { Redirect, useRouter } from 'expo-router';
import { useState } from 'react';

import { useCaseRow, useChangeState } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { useAction } from '@/ui/useAction';

import { StartStepHeader } from './StartStepHeader';
import { StateChoices } from './StateChoices';

export function StartStateScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const changeState = useChangeState();
  const caseRow = useCaseRow();
  const [state, setState] = useState(caseRow?.state ?? undefined);

  const continueToDetails = useAction(async () => {
    if (state === undefined) return;
    await changeState(state);
    router.navigate('/start/details');
  });

  if (!caseRow) return <Redirect href="/welcome" />;
  return (
    <Screen
      header={<StartStepHeader step={2} previousHref="/welcome" />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={state === undefined}
          onPress={continueToDetails}
        />
      }
    >
      <Column gap="xs">
        <Heading variant="largeTitle">{t('caseDetails.state.title')}</Heading>
        <Text color="textSecondary">{t('caseDetails.state.subtitle')}</Text>
      </Column>
      <StateChoices state={state} onChange={setState} />
    </Screen>
  );
}

import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { getStateContent } from '@/content/loadContent';
import type { StateCode } from '@/content/types';
import { useCaseRow } from '@/data/case/caseHooks';
import { CASE_STATES } from '@/data/case/caseRepository';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { Card, CardList } from '@/ui/Card';
import { FocusedHeading } from '@/ui/FocusedHeading';
import { PickerButton } from '@/ui/form/PickerButton';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { NumberedList } from '@/ui/NumberedList';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { TermChips } from '@/ui/TermChips';
import { Heading, Text } from '@/ui/Text';
import { UnlistedStateNotice } from '@/ui/UnlistedStateNotice';

import { CallButton } from './CallButton';
import { HelpEntryCard } from './HelpEntryCard';

const EMERGENCY_PHONE = '911';

function LockoutGuidance({ state, takesFocus }: { state: StateCode; takesFocus: boolean }) {
  const { t, language } = useI18n();
  const { lockout, helpEntries, glossary } = getStateContent(state, language);
  return (
    <>
      <Column gap="xs">
        {takesFocus ? (
          <FocusedHeading variant="title" text={lockout.headline} />
        ) : (
          <Heading variant="title">{lockout.headline}</Heading>
        )}
        <Text>{lockout.rule}</Text>
      </Column>
      <Section title={t('guidance.title')}>
        <Card>
          <NumberedList items={lockout.steps} />
          <TermChips
            glossary={glossary}
            termIds={lockout.termIds}
            topic={t('help.lockout.title')}
          />
        </Card>
      </Section>
      <Banner title={t('help.lockout.exceptions')} message={lockout.exceptions} />
      <Section title={t('help.lockout.whoToCall')}>
        {helpEntries
          .filter(({ id }) => lockout.helpEntryIds.includes(id))
          .map((entry) => (
            <HelpEntryCard key={entry.id} entry={entry} />
          ))}
      </Section>
    </>
  );
}

/** Also shows before any setup, when the tenant picks a state here without storing it. */
export function LockedOutScreen() {
  const { t } = useI18n();
  const savedState = useCaseRow()?.state ?? null;
  const [state, setState] = useState(savedState);
  return (
    <Screen title={t('help.lockout.title')} contentKey={state ?? undefined}>
      <Card>
        <Text weight="semibold">{t('help.lockout.danger')}</Text>
        <CallButton name={t('help.lockout.emergency')} phone={EMERGENCY_PHONE} variant="danger" />
      </Card>
      {state === null ? (
        <Section title={t('caseDetails.state.title')}>
          <CardList>
            {CASE_STATES.map((value) => (
              <ListRow
                key={value}
                title={t(`common.states.${value}`)}
                onPress={() => setState(value)}
              />
            ))}
          </CardList>
        </Section>
      ) : (
        <>
          <PickerButton
            label={t('help.lockout.state')}
            text={t(`common.states.${state}`)}
            icon={MapPin}
            hasChevron
            onPress={() => setState(null)}
          />
          {state === 'OTHER' ? (
            <UnlistedStateNotice />
          ) : (
            <LockoutGuidance state={state} takesFocus={state !== savedState} />
          )}
        </>
      )}
    </Screen>
  );
}

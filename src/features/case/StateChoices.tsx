import { CASE_STATES, type CaseState } from '@/data/case/caseRepository';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { joinSentences } from '@/ui/joinSentences';
import { RadioGroup } from '@/ui/RadioGroup';
import { ScrollTarget } from '@/ui/ScrollTarget';

interface StateChoicesProps {
  state: CaseState | undefined;
  onChange: (state: CaseState) => void;
}

export function StateChoices({ state, onChange }: StateChoicesProps) {
  const { t } = useI18n();
  return (
    <>
      <RadioGroup
        accessibilityLabel={t('caseDetails.state.title')}
        choices={CASE_STATES.map((value) => ({ value, label: t(`common.states.${value}`) }))}
        value={state}
        onChange={onChange}
      />
      {state === 'OTHER' && (
        <ScrollTarget>
          <Banner
            title={t('common.unlistedState.title')}
            message={joinSentences([
              t('common.unlistedState.message'),
              t('common.unlistedState.limitedUse'),
            ])}
            isAnnounced
          />
        </ScrollTarget>
      )}
    </>
  );
}

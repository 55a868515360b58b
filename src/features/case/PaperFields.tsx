import type { Control } from 'react-hook-form';

import { NEW_YORK_CASE_TYPES, NEW_YORK_REGIONS, PAPER_TYPES } from '@/content/types';
import { useCaseRow, useStateContent } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { FormChoiceField } from '@/ui/form/FormChoiceField';

import type { CaseFormValues } from './caseFormValues';

/** The choices that select the guidance. */
export function PaperFields({ control }: { control: Control<CaseFormValues> }) {
  const { t } = useI18n();
  const papers = useStateContent()?.papers;
  const isNewYork = useCaseRow()?.state === 'NY';
  const createUnsureChoice = (label: string) => ({
    value: null,
    label: t('defenses.answers.unsure'),
    accessibilityLabel: t('caseDetails.newYork.notSure', { question: label }),
  });
  return (
    <>
      <FormChoiceField
        control={control}
        name="paperType"
        variant="radio"
        label={t('caseDetails.paperTitle')}
        isLabelHidden
        choices={PAPER_TYPES.map((value) => ({
          value,
          label: t(`common.paperTypes.${value}`),
          description:
            papers?.find(({ paperType }) => paperType === value)?.hint ??
            t(`caseDetails.paperHints.${value}`),
        }))}
      />
      {isNewYork && (
        <>
          <FormChoiceField
            control={control}
            name="newYorkRegion"
            variant="radio"
            label={t('caseDetails.newYork.region')}
            choices={[
              ...NEW_YORK_REGIONS.map((value) => ({
                value,
                label: t(`caseDetails.newYork.regions.${value}`),
              })),
              createUnsureChoice(t('caseDetails.newYork.region')),
            ]}
          />
          <FormChoiceField
            control={control}
            name="newYorkCaseType"
            variant="radio"
            label={t('caseDetails.newYork.caseType')}
            choices={[
              ...NEW_YORK_CASE_TYPES.map((value) => ({
                value,
                label: t(`caseDetails.newYork.caseTypes.${value}`),
                description: t(`caseDetails.newYork.caseTypeHints.${value}`),
              })),
              createUnsureChoice(t('caseDetails.newYork.caseType')),
            ]}
          />
        </>
      )}
    </>
  );
}

import { useRouter } from 'expo-router';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import type { PaperField, PaperType } from '@/content/types';
import { useToday } from '@/data/calendarDate';
import { useStateContent } from '@/data/case/caseHooks';
import { useHearing, useReminderObstacle } from '@/data/key-dates/keyDatesHooks';
import { DEFAULT_REMINDER_LEAD_DAYS } from '@/data/key-dates/reminders';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { LinkButton } from '@/ui/Button';
import { FormDateTimeField } from '@/ui/form/FormDateTimeField';
import { FormTextField } from '@/ui/form/TextField';
import { Column } from '@/ui/layout';
import { ReminderNotice } from '@/ui/ReminderNotice';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import type { CaseFormValues } from './caseFormValues';
import { findFieldLocation } from './findFieldLocation';

interface FieldWithGuideProps {
  field: PaperField;
  paperType: PaperType | null;
  children: ReactNode;
}

function FieldWithGuide({ field, paperType, children }: FieldWithGuideProps) {
  const { t } = useI18n();
  const router = useRouter();
  const hasGuide = findFieldLocation(useStateContent(), paperType, field) !== undefined;
  return (
    <Column style={hasGuide && { marginBottom: -spacing.md }}>
      {children}
      {hasGuide && (
        <LinkButton
          label={t(`caseDetails.guide.links.${field}`)}
          icon={ScanSearch}
          onPress={() =>
            router.navigate({ pathname: '/paper-guide', params: { field, paperType } })
          }
        />
      )}
    </Column>
  );
}

/** The optional facts that the tenant copies from the papers. */
export function DetailFields({ control }: { control: Control<CaseFormValues> }) {
  const { t } = useI18n();
  const [paperType, hearingDate] = useWatch({ control, name: ['paperType', 'hearingDate'] });
  const today = useToday();
  const leadDays = useHearing()?.reminderLeadDays ?? DEFAULT_REMINDER_LEAD_DAYS;
  const reminderObstacle = useReminderObstacle(hearingDate, leadDays);
  const labels = t('caseDetails.fields', { returnObjects: true });
  const getFieldProps = <Name extends keyof typeof labels>(name: Name) => ({
    control,
    name,
    label: labels[name],
    isOptional: true,
  });

  return (
    <>
      <Column gap="xs" style={{ marginTop: spacing.sm }}>
        <Heading variant="title">{t('caseDetails.detailsTitle')}</Heading>
        <Text color="textSecondary">{t('caseDetails.detailsSubtitle')}</Text>
      </Column>
      <FieldWithGuide field="caseNumber" paperType={paperType}>
        <FormTextField
          {...getFieldProps('caseNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldWithGuide>
      <FieldWithGuide field="courtName" paperType={paperType}>
        <FormTextField {...getFieldProps('courtName')} autoCapitalize="words" autoCorrect={false} />
      </FieldWithGuide>
      <FieldWithGuide field="hearing" paperType={paperType}>
        <FormDateTimeField {...getFieldProps('hearingDate')} mode="date" />
      </FieldWithGuide>
      {hearingDate !== null && hearingDate < today && (
        <Banner message={t('dates.form.pastDate')} isAnnounced />
      )}
      <FormDateTimeField {...getFieldProps('hearingTime')} mode="time" />
      {hearingDate !== null && <ReminderNotice obstacle={reminderObstacle} />}
      <FormDateTimeField {...getFieldProps('receivedOn')} mode="date" />
      <FormTextField
        {...getFieldProps('landlordName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField {...getFieldProps('tenantName')} autoCapitalize="words" autoCorrect={false} />
      <FormTextField {...getFieldProps('amountClaimed')} inputMode="decimal" placeholder="$" />
      <FormTextField {...getFieldProps('notes')} multiline />
    </>
  );
}

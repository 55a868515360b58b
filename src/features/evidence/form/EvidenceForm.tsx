import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { EVIDENCE_CATEGORIES } from '@/content/types';
import type { EvidenceFormValues } from '@/data/evidence/evidenceForm';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { countCharacters, MAX_NOTE_LENGTH } from '@/data/fieldSchemas';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { FormChoiceField } from '@/ui/form/FormChoiceField';
import { FormDateTimeField } from '@/ui/form/FormDateTimeField';
import { SaveButton } from '@/ui/form/SaveButton';
import { FormTextField } from '@/ui/form/TextField';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/tokens';

import { Thumbnail } from '../Thumbnail';
import { useEvidenceForm } from './useEvidenceForm';

function NoteField({ control }: { control: Control<EvidenceFormValues> }) {
  const { t } = useI18n();
  const length = countCharacters(useWatch({ control, name: 'noteText' }));
  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="noteText"
        label={t('evidence.form.noteText')}
        hint={t('evidence.form.noteHint')}
        multiline
      />
      <Text
        variant="label"
        weight="regular"
        align="right"
        color={length > MAX_NOTE_LENGTH ? 'danger' : 'textSecondary'}
      >
        {t('evidence.form.noteLength', { length, maxLength: MAX_NOTE_LENGTH })}
      </Text>
    </Column>
  );
}

interface EvidenceFormProps {
  screenTitle: string;
  /** Null for a new note. */
  item: EvidenceItem | null;
  initialValues: EvidenceFormValues;
  /** Set when the initial date was suggested from a photo. */
  isDateSuggested?: boolean;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function EvidenceForm(props: EvidenceFormProps) {
  const { screenTitle, item, initialValues, isDateSuggested, children } = props;
  const { t } = useI18n();
  const { form, saveState, hasRestoredDraft } = useEvidenceForm(item, initialValues);
  const { control } = form;
  const [category, eventDate] = useWatch({ control, name: ['category', 'eventDate'] });
  const isNote = item === null || item.kind === 'note';
  const hasSuggestedDate = isDateSuggested && eventDate === initialValues.eventDate;

  return (
    <Screen
      title={screenTitle}
      footer={
        <SaveButton
          label={t(isNote ? 'evidence.form.saveNote' : 'evidence.form.save')}
          saveState={saveState}
        />
      }
    >
      {!isNote && <Thumbnail item={item} style={styles.thumbnail} />}
      {children}
      {hasRestoredDraft && <Banner tone="primary" message={t('evidence.form.draftRestored')} />}
      <FormTextField
        control={control}
        name="title"
        label={t('evidence.form.title')}
        placeholder={t(`evidence.form.titleExamples.${category}`)}
      />
      {isNote && <NoteField control={control} />}
      <FormChoiceField
        control={control}
        name="category"
        variant="segmented"
        label={t('evidence.categoryLabel')}
        choices={EVIDENCE_CATEGORIES.map((value) => ({
          value,
          label: t(`common.categories.${value}`),
        }))}
      />
      <FormDateTimeField
        control={control}
        name="eventDate"
        mode="date"
        label={t('evidence.form.eventDate')}
        hint={hasSuggestedDate ? t('evidence.form.suggestedDateHint') : undefined}
        isOptional
      />
      {item !== null && (
        <FormTextField
          control={control}
          name="description"
          label={t('evidence.form.description')}
          isOptional
          multiline
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ thumbnail: { height: 150, borderRadius: radius.card } });

import { ValidationError } from 'yup';

import { stateFilesSchema, type ValidStateFiles } from './schema';
import type { StateFiles } from './stateFiles';
import { COURT_DAY_TOPIC_IDS, PAPER_TYPES, type StateCode, type StepAction } from './types';

const REQUIRED_STEP_ACTIONS: StepAction[] = ['call_legal_aid', 'save_paper'];

function getIds(entries: { id: string }[]): string[] {
  return entries.map((entry) => entry.id);
}

/** Returns one error, `description` followed by the value, for each of `values` not in `list`. */
function reportMissing(description: string, values: readonly string[], list: string[]): string[] {
  return values.filter((value) => !list.includes(value)).map((value) => `${description} ${value}`);
}

/** Returns one error, `description` followed by the value, for each repetition in `values`. */
function reportDuplicates(description: string, values: string[]): string[] {
  return values
    .filter((value, index) => values.indexOf(value) !== index)
    .map((value) => `${description} ${value}`);
}

function validateState(state: StateCode, files: ValidStateFiles): string[] {
  const idPrefix = `${state.toLowerCase()}-`;
  return [...files.questions, ...files.defenses, ...files.helpEntries, ...files.guidance]
    .filter((entry) => entry.state !== state || !entry.id.startsWith(idPrefix))
    .map((entry) => `${entry.id} must have state ${state} and the id prefix ${idPrefix}`);
}

function validateUniqueness(files: ValidStateFiles): string[] {
  const idScopes = [
    files.questions,
    [...files.defenses, ...files.uncoveredDefenses, ...files.resultNotes],
    files.helpEntries,
    files.guidance,
    files.stages,
    files.courtDay,
    files.glossary,
    ...files.guidance.map((guidance) => guidance.steps),
  ];
  const questionOrders = files.questions.map((question) => String(question.order));
  const paperTypes = files.papers.map((paper) => paper.paperType);
  const guidanceConditions = files.guidance.map(({ paperType, region, caseType }) =>
    [paperType, region, caseType].filter(Boolean).join(' '),
  );
  return [
    ...idScopes.flatMap((entries) => reportDuplicates('duplicate id', getIds(entries))),
    ...reportDuplicates('duplicate question order', questionOrders),
    ...reportDuplicates('duplicate county', files.counties),
    ...reportDuplicates('duplicate paper description for', paperTypes),
    ...reportDuplicates('duplicate guidance for', guidanceConditions),
  ];
}

function validateDefenses({ questions, defenses }: ValidStateFiles): string[] {
  const questionIds = getIds(questions);
  const triggerQuestionIds = defenses.flatMap((defense) =>
    defense.triggers.map((trigger) => trigger.questionId),
  );
  return [
    ...reportMissing('a trigger names unknown question', triggerQuestionIds, questionIds),
    ...reportMissing('no defense is triggered by question', questionIds, triggerQuestionIds),
    ...defenses.flatMap(({ id, evidenceCategories, evidenceExamples }) =>
      reportMissing(
        `${id} has no evidenceExamples for`,
        evidenceCategories,
        Object.keys(evidenceExamples),
      ),
    ),
  ];
}

function validateGuidance({ guidance, stages }: ValidStateFiles): string[] {
  const unconditionalPaperTypes = guidance
    .filter((entry) => !entry.region && !entry.caseType)
    .map((entry) => entry.paperType);
  const stageIds = guidance.flatMap((entry) => entry.stageId ?? []);
  return [
    ...reportMissing('no unconditional guidance for', PAPER_TYPES, unconditionalPaperTypes),
    ...reportMissing('guidance names unknown stage', stageIds, getIds(stages)),
    ...guidance.flatMap(({ id, steps }) =>
      reportMissing(
        `${id} has no step with action`,
        REQUIRED_STEP_ACTIONS,
        steps.flatMap((step) => step.action ?? []),
      ),
    ),
  ];
}

function validateCoverage({ papers, courtDay }: ValidStateFiles): string[] {
  const paperTypes = papers.map((paper) => paper.paperType);
  return [
    ...reportMissing('no paper description for', PAPER_TYPES, paperTypes),
    ...reportMissing('no court-day topic for', COURT_DAY_TOPIC_IDS, getIds(courtDay)),
  ];
}

function validateHelpEntries({ helpEntries, counties, lockout }: ValidStateFiles): string[] {
  const idsWithPhone = getIds(helpEntries.filter((entry) => entry.phone));
  return [
    ...helpEntries.flatMap((entry) =>
      reportMissing(`${entry.id} names unknown county`, entry.counties, counties),
    ),
    ...helpEntries
      .filter((entry) => !entry.phone && !entry.url && !entry.address)
      .map((entry) => `${entry.id} has no phone, url or address`),
    ...reportMissing(
      'lockout names an unknown help entry, or one without a phone:',
      lockout.helpEntryIds,
      idsWithPhone,
    ),
  ];
}

function validateTermIds(files: ValidStateFiles): string[] {
  const termIds = [
    ...files.defenses,
    ...files.uncoveredDefenses,
    ...files.resultNotes,
    ...files.guidance,
    ...files.stages,
    ...files.courtDay,
    files.lockout,
  ].flatMap((entry) => entry.termIds);
  return reportMissing('termIds names unknown term', termIds, getIds(files.glossary));
}

/**
 * Returns a message for each defect in the JSON files of `state`. References between files are
 * validated only when every file matches the schema. Only tests call this function.
 */
export function validateStateFiles(state: StateCode, files: StateFiles): string[] {
  let validFiles: ValidStateFiles;
  try {
    validFiles = stateFilesSchema.validateSync(files, { strict: true, abortEarly: false });
  } catch (error) {
    if (error instanceof ValidationError) return error.errors;
    throw error;
  }
  return [
    ...validateState(state, validFiles),
    ...validateUniqueness(validFiles),
    ...validateDefenses(validFiles),
    ...validateGuidance(validFiles),
    ...validateCoverage(validFiles),
    ...validateHelpEntries(validFiles),
    ...validateTermIds(validFiles),
  ];
}

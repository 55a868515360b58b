import * as yup from 'yup';

import {
  COURT_DAY_TOPIC_IDS,
  EVIDENCE_CATEGORIES,
  HELP_ENTRY_TYPES,
  NEW_YORK_CASE_TYPES,
  NEW_YORK_REGIONS,
  PAGE_POSITIONS,
  PAPER_FIELDS,
  PAPER_TYPES,
  STATE_CODES,
  STEP_ACTIONS,
} from './types';

const MIN_QUESTION_COUNT = 8;
const MAX_QUESTION_COUNT = 12;
const MIN_STEP_COUNT = 3;
const MAX_STEP_COUNT = 5;

const ID_PATTERN = /^[a-z]{2}(-[a-z0-9]+)+$/;
const PHONE_PATTERN = /^(211|311|[2-9]\d{2}-[2-9]\d{2}-\d{4})$/;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const URL_SCHEME_PATTERN = /^https?:\/\//;
/** A former Texas legal-aid site that now markets apartment placement. */
const BANNED_SITE_PATTERN = /stoptxeviction/i;

/** An object schema that rejects unknown keys, so that a misspelled optional field fails. */
function createObjectSchema<Shape extends yup.ObjectShape>(shape: Shape) {
  return yup.object(shape).noUnknown();
}

const stringSchema = yup
  .string()
  .trim()
  .test('banned-site', '${path} names a banned site', (value = '') => {
    return !BANNED_SITE_PATTERN.test(value);
  });
const idSchema = yup
  .string()
  .matches(ID_PATTERN, '${path} must be kebab-case with a state prefix')
  .required();
const idListSchema = yup.array(idSchema).required();
const stateSchema = yup.string().oneOf(STATE_CODES).required();
const paperTypeSchema = yup.string().oneOf(PAPER_TYPES).required();
const urlSchema = stringSchema
  .url()
  .matches(URL_SCHEME_PATTERN, '${path} must start with http:// or https://');
const sourceUrlsSchema = yup.array(urlSchema.required()).min(1).required();

const optionalTextSchema = createObjectSchema({
  en: stringSchema.required(),
  es: stringSchema.required(),
}).optional();
const textSchema = optionalTextSchema.required();
const textListSchema = yup.array(textSchema).min(1);

const questionSchema = createObjectSchema({
  id: idSchema,
  state: stateSchema,
  order: yup.number().integer().required(),
  text: textSchema,
  hint: optionalTextSchema,
  topic: yup
    .string()
    .oneOf([...EVIDENCE_CATEGORIES, 'rights'])
    .required(),
});

const triggerSchema = createObjectSchema({
  questionId: idSchema,
  answer: yup.string().oneOf(['yes', 'no']).required(),
});

const defenseSchema = createObjectSchema({
  id: idSchema,
  state: stateSchema,
  title: textSchema,
  plainText: textSchema,
  limits: textSchema,
  warning: optionalTextSchema,
  triggers: yup.array(triggerSchema).min(1).required(),
  evidenceCategories: yup
    .array(yup.string().oneOf(EVIDENCE_CATEGORIES).required())
    .min(1)
    .required(),
  evidenceExamples: createObjectSchema({
    rent: optionalTextSchema,
    repairs: optionalTextSchema,
    notices: optionalTextSchema,
  }).required(),
  termIds: idListSchema,
  sourceUrls: sourceUrlsSchema,
});

const topicSchema = createObjectSchema({
  id: idSchema,
  title: textSchema,
  text: textSchema,
  termIds: idListSchema,
  sourceUrls: sourceUrlsSchema,
});

const helpEntrySchema = createObjectSchema({
  id: idSchema,
  state: stateSchema,
  type: yup.string().oneOf(HELP_ENTRY_TYPES).required(),
  name: stringSchema.required(),
  description: textSchema,
  serviceArea: textSchema,
  statewide: yup.boolean().required(),
  counties: yup.array(stringSchema.required()).required(),
  phone: yup.string().matches(PHONE_PATTERN, '${path} must be 211, 311 or like 800-555-0100'),
  phoneExtension: yup.string().matches(/^\d+$/, '${path} must contain only digits'),
  url: urlSchema,
  hours: optionalTextSchema,
  address: stringSchema.min(1),
  verifiedOn: yup.string().matches(ISO_DATE_PATTERN, '${path} must be YYYY-MM-DD').required(),
  sourceUrls: sourceUrlsSchema,
});

const stepSchema = createObjectSchema({
  id: idSchema,
  text: textSchema,
  action: yup.string().oneOf(STEP_ACTIONS),
  isRequiredAnswer: yup.boolean(),
});

const guidanceSchema = createObjectSchema({
  id: idSchema,
  state: stateSchema,
  paperType: paperTypeSchema,
  region: yup.string().oneOf(NEW_YORK_REGIONS),
  caseType: yup.string().oneOf(NEW_YORK_CASE_TYPES),
  stageId: idSchema.optional(),
  headline: textSchema,
  summary: textSchema,
  meaning: textSchema,
  doesNotMean: textSchema,
  dangerousMistake: textSchema,
  steps: yup.array(stepSchema).min(MIN_STEP_COUNT).max(MAX_STEP_COUNT).required(),
  termIds: idListSchema,
  sourceUrls: sourceUrlsSchema,
});

const fieldLocationSchema = createObjectSchema({
  field: yup.string().oneOf(PAPER_FIELDS).required(),
  text: textSchema,
  marker: createObjectSchema({
    position: yup.string().oneOf(PAGE_POSITIONS).required(),
    printedText: stringSchema.required(),
  }).optional(),
});

const paperSchema = createObjectSchema({
  paperType: paperTypeSchema,
  hint: textSchema,
  printedTitle: stringSchema.min(1),
  fieldLocations: yup.array(fieldLocationSchema).required(),
  sourceUrls: sourceUrlsSchema,
});

const courtDayTopicSchema = topicSchema.shape({
  id: yup.string().oneOf(COURT_DAY_TOPIC_IDS).required(),
  items: textListSchema,
});

const lockoutSchema = createObjectSchema({
  headline: textSchema,
  rule: textSchema,
  exceptions: textSchema,
  steps: textListSchema.required(),
  helpEntryIds: idListSchema.min(1),
  termIds: idListSchema,
  sourceUrls: sourceUrlsSchema,
});

const clerkScriptSchema = createObjectSchema({
  questions: textListSchema.required(),
  nextSteps: textListSchema.required(),
});

const glossaryTermSchema = createObjectSchema({
  id: idSchema,
  term: textSchema,
  meaning: textSchema,
});

/** The shape of one state's JSON files. Validate with `strict: true`. */
export const stateFilesSchema = createObjectSchema({
  questions: yup.array(questionSchema).min(MIN_QUESTION_COUNT).max(MAX_QUESTION_COUNT).required(),
  defenses: yup.array(defenseSchema).required(),
  uncoveredDefenses: yup.array(topicSchema).min(1).required(),
  resultNotes: yup.array(topicSchema).required(),
  helpEntries: yup.array(helpEntrySchema).min(1).required(),
  counties: yup.array(stringSchema.required()).min(1).required(),
  guidance: yup.array(guidanceSchema).required(),
  stages: yup.array(topicSchema).min(1).required(),
  papers: yup.array(paperSchema).required(),
  courtDay: yup.array(courtDayTopicSchema).required(),
  lockout: lockoutSchema.required(),
  clerkScript: clerkScriptSchema.required(),
  glossary: yup.array(glossaryTermSchema).min(1).required(),
});

export type ValidStateFiles = yup.InferType<typeof stateFilesSchema>;

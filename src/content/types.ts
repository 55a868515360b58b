export const STATE_CODES = ['MI', 'CA', 'NY', 'TX'] as const;
export type StateCode = (typeof STATE_CODES)[number];

export const PAPER_TYPES = ['notice', 'summons', 'judgment', 'other'] as const;
export type PaperType = (typeof PAPER_TYPES)[number];

export const EVIDENCE_CATEGORIES = ['rent', 'repairs', 'notices'] as const;
export type EvidenceCategory = (typeof EVIDENCE_CATEGORIES)[number];

export const HELP_ENTRY_TYPES = ['legal_aid', 'hotline', 'court'] as const;
export type HelpEntryType = (typeof HELP_ENTRY_TYPES)[number];

export const NEW_YORK_REGIONS = ['nyc', 'outside_nyc'] as const;
export type NewYorkRegion = (typeof NEW_YORK_REGIONS)[number];

export const NEW_YORK_CASE_TYPES = ['nonpayment', 'holdover'] as const;
export type NewYorkCaseType = (typeof NEW_YORK_CASE_TYPES)[number];

export const CONTENT_LANGUAGES = ['en', 'es'] as const;
export type ContentLanguage = (typeof CONTENT_LANGUAGES)[number];

/**
 * Text in one language. The JSON files store `{ "en": "…", "es": "…" }` at every field of this
 * type, and the loader selects the language.
 */
export type ContentText = string;

interface Sourced {
  sourceUrls: string[];
}

interface GlossaryLinked {
  /** Ids of the glossary terms that the entry's text uses. */
  termIds: string[];
}

export interface Question {
  id: string;
  state: StateCode;
  order: number;
  text: ContentText;
  hint?: ContentText;
  /** Selects the icon above the question. */
  topic: EvidenceCategory | 'rights';
}

export interface Defense extends Sourced, GlossaryLinked {
  id: string;
  state: StateCode;
  title: ContentText;
  plainText: ContentText;
  /** Displayed on request. */
  limits: ContentText;
  /** Always displayed. */
  warning?: ContentText;
  triggers: { questionId: string; answer: 'yes' | 'no' }[];
  evidenceCategories: EvidenceCategory[];
  /** One short list of examples for each of `evidenceCategories`. */
  evidenceExamples: Partial<Record<EvidenceCategory, ContentText>>;
}

export interface Topic extends Sourced, GlossaryLinked {
  id: string;
  title: ContentText;
  text: ContentText;
}

export interface HelpEntry extends Sourced {
  id: string;
  state: StateCode;
  type: HelpEntryType;
  name: string;
  description: ContentText;
  serviceArea: ContentText;
  statewide: boolean;
  counties: string[];
  phone?: string;
  phoneExtension?: string;
  url?: string;
  hours?: ContentText;
  address?: string;
  verifiedOn: string;
}

export const STEP_ACTIONS = [
  'add_date',
  'ask_clerk',
  'call_legal_aid',
  'save_paper',
  'add_rent_evidence',
  'check_defenses',
  'prepare_court_day',
  'edit_case',
] as const;
export type StepAction = (typeof STEP_ACTIONS)[number];

export interface GuidanceStep {
  /** Key of the stored tick. Entries that list the same task for the same paper share the id. */
  id: string;
  text: ContentText;
  action?: StepAction;
  /** Marks an answer that is due with no court date. Home stays urgent until it is ticked. */
  isRequiredAnswer?: boolean;
}

export interface Guidance extends Sourced, GlossaryLinked {
  id: string;
  state: StateCode;
  paperType: PaperType;
  /** Conditions. Of the entries whose conditions all hold, the one with the most applies. */
  region?: NewYorkRegion;
  caseType?: NewYorkCaseType;
  /** The tenant's stage. Absent when the paper does not identify one. */
  stageId?: string;
  /** Title of Home's card, up to 8 words. */
  headline: ContentText;
  /** Body of Home's card, up to 20 words. */
  summary: ContentText;
  meaning: ContentText;
  doesNotMean: ContentText;
  dangerousMistake: ContentText;
  steps: GuidanceStep[];
}

export const PAPER_FIELDS = ['caseNumber', 'courtName', 'hearing'] as const;
export type PaperField = (typeof PAPER_FIELDS)[number];

export const PAGE_POSITIONS = [
  'top_left',
  'top_center',
  'top_right',
  'upper_left',
  'upper_right',
  'middle',
  'bottom_left',
  'bottom_right',
] as const;
export type PagePosition = (typeof PAGE_POSITIONS)[number];

export interface PaperFieldLocation {
  field: PaperField;
  text: ContentText;
  /** Absent when no source gives the position, or when the paper lacks the field. */
  marker?: { position: PagePosition; printedText: string };
}

export interface PaperDescription extends Sourced {
  paperType: PaperType;
  /** One or two short sentences that quote the titles printed on this kind of paper. */
  hint: ContentText;
  /** Heading of the drawn page, in English as printed. */
  printedTitle?: string;
  fieldLocations: PaperFieldLocation[];
}

export const COURT_DAY_TOPIC_IDS = [
  'bring',
  'lawyer',
  'interpreter',
  'fee_waiver',
  'accommodation',
  'missed_hearing',
] as const;

export interface CourtDayTopic extends Topic {
  id: (typeof COURT_DAY_TOPIC_IDS)[number];
  items?: ContentText[];
}

export interface Lockout extends Sourced, GlossaryLinked {
  headline: ContentText;
  rule: ContentText;
  /** What the law allows the landlord or an officer to do. */
  exceptions: ContentText;
  steps: ContentText[];
  /** Help entries with a phone number, shown with call buttons. */
  helpEntryIds: string[];
}

export interface ClerkScript {
  /** What to ask after giving the case number. */
  questions: ContentText[];
  /** What to do when the clerk cannot answer. */
  nextSteps: ContentText[];
}

export interface GlossaryTerm {
  id: string;
  /** The Spanish term is followed by the printed English in parentheses. */
  term: ContentText;
  meaning: ContentText;
}

export interface StateContent {
  questions: Question[];
  defenses: Defense[];
  /** Defenses that no question triggers, listed under every result. */
  uncoveredDefenses: Topic[];
  /** Facts shown with every result, such as Michigan's rent-aid pause. */
  resultNotes: Topic[];
  helpEntries: HelpEntry[];
  /** Every county of the state, without the word "County". */
  counties: string[];
  guidance: Guidance[];
  stages: Topic[];
  papers: PaperDescription[];
  courtDay: CourtDayTopic[];
  lockout: Lockout;
  clerkScript: ClerkScript;
  glossary: GlossaryTerm[];
}

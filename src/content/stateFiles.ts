import type { StateCode, StateContent } from './types';

/** The JSON files of one state as stored, with every language in each text field. */
export type StateFiles = Record<keyof StateContent, unknown>;

// An import would evaluate the JSON of every state at launch, and Metro needs literal require paths.
const STATE_FILE_LOADERS: Record<StateCode, () => StateFiles> = {
  MI: () => ({
    questions: require('./states/mi/questions.json'),
    defenses: require('./states/mi/defenses.json'),
    uncoveredDefenses: require('./states/mi/uncovered-defenses.json'),
    resultNotes: require('./states/mi/result-notes.json'),
    helpEntries: require('./states/mi/help-entries.json'),
    counties: require('./states/mi/counties.json'),
    guidance: require('./states/mi/guidance.json'),
    stages: require('./states/mi/stages.json'),
    papers: require('./states/mi/papers.json'),
    courtDay: require('./states/mi/court-day.json'),
    lockout: require('./states/mi/lockout.json'),
    clerkScript: require('./states/mi/clerk-script.json'),
    glossary: require('./states/mi/glossary.json'),
  }),
  CA: () => ({
    questions: require('./states/ca/questions.json'),
    defenses: require('./states/ca/defenses.json'),
    uncoveredDefenses: require('./states/ca/uncovered-defenses.json'),
    resultNotes: require('./states/ca/result-notes.json'),
    helpEntries: require('./states/ca/help-entries.json'),
    counties: require('./states/ca/counties.json'),
    guidance: require('./states/ca/guidance.json'),
    stages: require('./states/ca/stages.json'),
    papers: require('./states/ca/papers.json'),
    courtDay: require('./states/ca/court-day.json'),
    lockout: require('./states/ca/lockout.json'),
    clerkScript: require('./states/ca/clerk-script.json'),
    glossary: require('./states/ca/glossary.json'),
  }),
  NY: () => ({
    questions: require('./states/ny/questions.json'),
    defenses: require('./states/ny/defenses.json'),
    uncoveredDefenses: require('./states/ny/uncovered-defenses.json'),
    resultNotes: require('./states/ny/result-notes.json'),
    helpEntries: require('./states/ny/help-entries.json'),
    counties: require('./states/ny/counties.json'),
    guidance: require('./states/ny/guidance.json'),
    stages: require('./states/ny/stages.json'),
    papers: require('./states/ny/papers.json'),
    courtDay: require('./states/ny/court-day.json'),
    lockout: require('./states/ny/lockout.json'),
    clerkScript: require('./states/ny/clerk-script.json'),
    glossary: require('./states/ny/glossary.json'),
  }),
  TX: () => ({
    questions: require('./states/tx/questions.json'),
    defenses: require('./states/tx/defenses.json'),
    uncoveredDefenses: require('./states/tx/uncovered-defenses.json'),
    resultNotes: require('./states/tx/result-notes.json'),
    helpEntries: require('./states/tx/help-entries.json'),
    counties: require('./states/tx/counties.json'),
    guidance: require('./states/tx/guidance.json'),
    stages: require('./states/tx/stages.json'),
    papers: require('./states/tx/papers.json'),
    courtDay: require('./states/tx/court-day.json'),
    lockout: require('./states/tx/lockout.json'),
    clerkScript: require('./states/tx/clerk-script.json'),
    glossary: require('./states/tx/glossary.json'),
  }),
};

export function loadStateFiles(state: StateCode): StateFiles {
  return STATE_FILE_LOADERS[state]();
}

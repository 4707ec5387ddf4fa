export const EDITING = {
  save: 'Save changes',
  discard: 'Discard',
  unsaved: (count: number) => (count === 1 ? '1 unsaved change' : `${count} unsaved changes`),
  unsavedMark: 'unsaved',
  was: (value: string) => `Was ${value}`,
  saved: 'Saved. New quotes use this from now on.',
  savedMeanwhile:
    'Someone saved another change to this city a moment ago. Your edit is not saved yet: save it again.',

  signOutTitle: 'Sign out with unsaved changes?',
  signOutLead: 'What you typed but did not save will be lost.',
  stay: 'Stay signed in',

  conflictTitle: 'Someone else saved this while you were editing',
  conflictLead: 'Your edit is still here, unsaved. They changed:',
  lastSavedBy: (name: string, email: string, when: string) =>
    `Last saved by ${name} (${email}) on ${when}.`,
  youTyped: (value: string) => `(yours: ${value})`,
  keepMine: 'Keep my edit on top of theirs',
  takeTheirs: 'Discard my edit',
  changedTo: 'changed to',

  history: 'Change history',
  when: 'When',
  who: 'Who',
  what: 'What changed',
  version: (version: number) => `Version ${version}`,
  startingData: 'Starting data',
  nothingChanged: 'Saved with no change',
  noHistory: 'No changes yet',
  noHistoryHint: 'Each save is listed here with who made it and when.',
} as const;

export const followUp = {
  apology: {
    send: 'Tell the hub: not coming',
    takeBack: 'Coming after all',
    sent: 'Not coming',
    hint: "It shows on the trainer's register once their phone syncs.",
  },
  home: {
    homework: 'Latest homework',
    setOn: '{{name}} · set on {{day}}',
    hub: 'Your hub',
    news: 'New',
    unread: 'Unread notices about this child: {{total}}',
    cancelled: 'Sessions cancelled',
    from: 'From {{day}}',
    resumes: 'Classes resume',
  },
  call: 'Call {{phone}}',
  absentees: {
    title: 'Missing classes',
    count_one: '{{count}} child missed their last {{sessions}} sessions',
    count_other: '{{count}} children missed their last {{sessions}} sessions',
    missed: '{{total}} sessions missed since {{day}}',
    hint: 'Absent from their last {{sessions}} marked sessions in running courses. Excused days are passed over.',
    none: 'Nobody has missed {{sessions}} sessions running',
  },
  latestMarks: 'Latest marks',
  grid: { under: 'Under {{threshold}}%', underCount: 'Under {{threshold}}%: {{total}}' },
  report: {
    about:
      'One spreadsheet with the totals, then each session, child and certificate. Children appear by student ID. Marks that are still on a phone are not in it.',
    range: 'Choose a day within a year after the first.',
  },
  filter: {
    open: 'Filter',
    clear: 'Clear filters',
    consent: 'Consent to take part',
    any: 'Any',
    none: 'No student matches these filters',
    phoneHint: 'A few digits are enough.',
  },
  forms: {
    record: 'Paper consent',
    about:
      'Tick each child whose guardian signed to agree. Record a refusal on the child’s own screen.',
    none: 'No child here is waiting for an answer',
    choose: 'Tick 1 to {{limit}} children.',
    recorded: 'Forms recorded: {{total}}',
    refused: 'Forms recorded: {{total}}. Left out, because a refusal stands: {{refused}}',
  },
  texts: {
    label: 'Text families about absences',
    hint: 'The hub pays for each text. Families get the notice in the app either way.',
    true: 'Absence texts on',
    false: 'Absence texts off',
  },
  errors: {
    apologies_closed: 'This session has started or is cancelled.',
    not_expected: 'Your child is no longer expected at this session.',
  },
};

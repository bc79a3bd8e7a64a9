export const reports = {
  held: {
    title: 'Held marks',
    none: 'Nothing is waiting for you',
    noneHint: 'Corrections and late marks appear here, for you to accept or decline.',
    now: 'Now',
    asked: 'Asked for',
    accepted: {
      one: 'Accept',
      all: 'Accept all',
      question: 'Accept all {{total}} for this session?',
    },
    declined: {
      one: 'Decline',
      all: 'Decline all',
      question: 'Decline all {{total}} for this session?',
    },
  },
  missing: {
    title: 'Missing registers',
    hint: "Marks that are still on a trainer's phone appear once that phone syncs.",
    none: 'Every register is complete',
    noneHint: 'Each session of the last {{days}} days has all its marks.',
    trainer: 'Trainer {{phone}}',
  },
  grid: {
    title: 'Course register',
    none: 'Nothing to show yet',
    noneHint:
      'The register fills in once the course has students and its first session has started.',
    hint: 'A dashed box is not marked yet. An empty space means that the student was not enrolled that day. Cancelled and special sessions are left out.',
    export: 'Save as a spreadsheet',
  },
};

import { defineProblems } from '../../platform/http/problem';

export const invitationProblems = defineProblems({
  not_special: [400, 'Invitations are for special sessions.'],
  invitations_closed: [400, 'This session has started or is cancelled.'],
  invitation_declined: [409, 'The family has declined this invitation already.'],
});

import { defineProblems } from '../../platform/http/problem';

export const accountProblems = defineProblems({
  same_phone: [400, 'The account already has this number.'],
  phone_taken: [409, 'Another account has this number.'],
  phone_required: [409, 'The phone is the only way to sign in. Change it, or close the account.'],
  account_unused: [409, 'An account with no child or role keeps no email address.'],
  no_sms: [409, 'This server has no SMS gateway. Its operator can give a code for a new number.'],
  code_not_sent: [502, 'The SMS gateway did not take the code.'],
});

import { normalizePhone } from '@makerspace/domain/phone';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

export type PhoneFault = 'phone_invalid' | 'phone_rounded' | 'phone_landline' | 'phone_foreign';

export interface PhoneCell {
  mobiles: string[];
  faults: PhoneFault[];
}

const LONGEST_CELL = 300;
const SCIENTIFIC = /^\+?(\d)(?:[.,](\d+))?E\+?(\d{1,2})$/i;
/** What `9.47700E+10` becomes once Excel has opened it and saved it again in full. */
const ZERO_FILLED = /^947\d{3}0{5}$/;
/** An old identity card number, which for anyone born in the 1970s reads as a mobile. */
const IDENTITY_CARD = /(?<!\d)\d{9}\s?[vx]\b/i;
/** Digits with the punctuation found inside one number. Anything else parts two numbers. */
const RUN = /\+?\d(?:[\d ().\u2010-\u2015-]*\d)?/g;

function faultOf(typed: string): PhoneFault {
  const number = parsePhoneNumberFromString(typed, 'LK');
  if (!number?.isValid()) return 'phone_invalid';
  return number.countryCallingCode === '94' ? 'phone_landline' : 'phone_foreign';
}

/** Reads a run such as `077 000 0101 071 000 0102`, where only their length parts the numbers. */
function readRun(run: string, into: PhoneCell): void {
  let pending = '';
  for (const group of run.match(/\+?\d+/g) ?? []) {
    pending += group;
    const mobile = normalizePhone(pending);
    if (mobile) into.mobiles.push(mobile);
    else if (/^0[1-689]\d{8}$/.test(pending)) into.faults.push(faultOf(pending));
    else continue;
    pending = '';
  }
  if (pending) into.faults.push(faultOf(pending));
}

/** Undoes what a spreadsheet does to a number. Null if it dropped digits in doing so. */
function asTyped(cell: string): string | null {
  const [, first, decimals = '', exponent] = SCIENTIFIC.exec(cell) ?? [];
  if (first && decimals.length < Number(exponent)) return null;
  const typed = first
    ? String(Number(`${first}.${decimals}e${exponent}`))
    : cell.replace(/^(\d{9,})[.,]0+$/, '$1');
  return ZERO_FILLED.test(typed) ? null : typed;
}

/** Every number in a cell. Words around them, such as "mother" or "N/A", are passed over. */
export function readPhones(cell: string): PhoneCell {
  const typed = asTyped(cell.normalize('NFKC').replace(/\p{Cf}/gu, ''));
  if (typed === null) return { mobiles: [], faults: ['phone_rounded'] };
  if (typed.length > LONGEST_CELL || IDENTITY_CARD.test(typed)) {
    return { mobiles: [], faults: ['phone_invalid'] };
  }

  // One number may hold what otherwise parts two: `077/1234567`, `771,234,567`.
  const only = normalizePhone(typed.replace(/[/,'’]/g, ''));
  if (only) return { mobiles: [only], faults: [] };

  const found: PhoneCell = { mobiles: [], faults: [] };
  // A formula that points at an empty cell leaves a 0.
  if (typed !== '0') for (const run of typed.match(RUN) ?? []) readRun(run, found);
  return found;
}

export function hasMobile(cell: string): boolean {
  return (cell.match(/\p{Nd}/gu)?.length ?? 0) >= 9 && readPhones(cell).mobiles.length > 0;
}

/** Whether a cell was meant as a phone number, even a mistyped one. A time or a code is not. */
export function resemblesPhone(cell: string): boolean {
  return SCIENTIFIC.test(cell) || /(\p{Nd}[\s().,/-]{0,2}){7}/u.test(cell) || hasMobile(cell);
}

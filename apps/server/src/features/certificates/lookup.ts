import { readVerifyCodes } from '@makerspace/domain/certificates/verify-code';

import type { Context } from '../../platform/context';
import { builtOnce } from '../../platform/db/built-once';
import type { CertificateRow } from '../../platform/db/tables/certificates';

/** Who stands behind a certificate today, whatever it prints. What is not set is empty. */
export interface Issuer {
  organisation: string;
  hubName: string;
  /** The hub's, or else the organisation's. */
  contact: string;
}

export interface Finding {
  row: CertificateRow;
  issuer: Issuer;
}

/** Far more than the words of a pasted message can spell by chance. */
const MAX_CODES_TRIED = 40;

const findByCode = builtOnce((db, code) =>
  db
    .selectFrom('certificates')
    .innerJoin('hubs', 'hubs.id', 'certificates.hubId')
    .selectAll('certificates')
    .select(['hubs.name', 'hubs.contact'])
    .where('verifyCode', '=', code),
);

/** The first certificate whose code is in what a visitor typed. */
export async function lookUp({ db, config }: Context, typed: string): Promise<Finding | undefined> {
  const { OPERATOR_NAME = '', OPERATOR_CONTACT = '' } = config;
  for (const code of readVerifyCodes(typed).slice(0, MAX_CODES_TRIED)) {
    const [match] = await findByCode(db, code);
    if (!match) continue;
    const { name, contact, ...row } = match;
    return {
      row,
      issuer: { organisation: OPERATOR_NAME, hubName: name, contact: contact || OPERATOR_CONTACT },
    };
  }
  return undefined;
}

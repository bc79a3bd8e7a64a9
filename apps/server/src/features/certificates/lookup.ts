import { readVerifyCodes } from '@makerspace/domain/certificates/verify-code';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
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

/** The first certificate whose code is in what a visitor typed. */
export async function lookUp({ db, config }: Context, typed: string): Promise<Finding | undefined> {
  const codes = readVerifyCodes(typed);
  const matches = await db
    .selectFrom('certificates')
    .innerJoin('hubs', 'hubs.id', 'certificates.hubId')
    .selectAll('certificates')
    .select(['hubs.name', 'hubs.contact'])
    .where('verifyCode', 'in', anyOf(db, codes))
    .execute();
  const [first] = matches.sort((a, b) => codes.indexOf(a.verifyCode) - codes.indexOf(b.verifyCode));
  if (!first) return undefined;
  const { name, contact, ...row } = first;
  const { OPERATOR_NAME = '', OPERATOR_CONTACT = '' } = config;
  return {
    row,
    issuer: { organisation: OPERATOR_NAME, hubName: name, contact: contact || OPERATOR_CONTACT },
  };
}

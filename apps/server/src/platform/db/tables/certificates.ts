/** A row keeps its own copy of all that was printed, so that its page always matches the paper. */
export interface CertificateRow {
  id: string;
  studentId: string;
  courseId: string;
  hubId: string;
  issuedAt: number;
  verifyCode: string;
  publicCode: string;
  avatarKey: string;
  courseTitle: string;
  summary: string;
  minutesTaught: number | null;
  hubName: string;
  district: string;
  startDate: string;
  endDate: string;
  isSpecimen: number;
  /** The address in its QR code. Null on those from 1.0.0, whose PDFs have another design. */
  printedUrl: string | null;
  /** In the file store. */
  pdfPath: string;
  pdfSha256: string;
  source: 'attendance' | 'manual';
  /** Reasons are free text, so they live here, where erasure reaches, and not in the audit log. */
  issueReason: string | null;
  revokedAt: number | null;
  revokeReason: string | null;
  /** The corrected certificate for which this one was revoked. */
  replacedBy: string | null;
}

/** A guardian's live code for a certificate. */
export interface HolderProofRow {
  certificateId: string;
  userId: string;
  /** The code is a keyed hash of this, so the database alone does not hold it. */
  seed: string;
  expiresAt: number;
  wrongTries: number;
}

export interface CertificateTables {
  certificates: CertificateRow;
  /** Eligible children whom a coordinator left out of an issue. */
  certificateHolds: { studentId: string; courseId: string };
  holderProofs: HolderProofRow;
}

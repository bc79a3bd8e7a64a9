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
  hubName: string;
  district: string;
  startDate: string;
  endDate: string;
  isSpecimen: number;
  /** In the file store. */
  pdfPath: string;
  pdfSha256: string;
  source: 'attendance' | 'manual';
  /** Reasons are free text, so they live here, where erasure reaches, and not in the audit log. */
  issueReason: string | null;
  revokedAt: number | null;
  revokeReason: string | null;
}

export interface CertificateTables {
  certificates: CertificateRow;
}

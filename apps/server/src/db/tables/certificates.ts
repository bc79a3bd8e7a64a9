export interface CertificateRow {
  id: string;
  studentId: string;
  courseId: string;
  issuedAt: number;
  verifyCode: string;
  pdfPath: string;
  source: 'attendance' | 'manual';
  revokedAt: number | null;
}

export interface CertificateTables {
  certificates: CertificateRow;
}

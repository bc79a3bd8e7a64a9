import { serveJobs } from '../../platform/workers/serve';
import {
  type CertificateJob,
  type CourseFileJob,
  typesetCertificate,
  typesetCourseFile,
} from './typeset';

serveJobs((job: CertificateJob | CourseFileJob) =>
  'certificates' in job ? typesetCourseFile(job) : typesetCertificate(job),
);

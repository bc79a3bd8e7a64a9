import { serveJobs } from '../../platform/workers/serve';
import { typesetCertificate } from './typeset';

serveJobs(typesetCertificate);

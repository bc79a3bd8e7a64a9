import { serveJobs } from '../workers/serve';
import { typesetCertificate } from './typeset';

serveJobs(typesetCertificate);

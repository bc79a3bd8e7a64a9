import { createWorkerPool } from '../../../platform/workers/pool';
import { hitLimit } from '../../../platform/workers/protocol';
import { projectProblems } from '../problems';
import type { CleaningResult, Measures } from './job';

const limits = { timeLimitMs: 45_000, concurrency: 1 };

/** One pool each, so that a slow PDF holds up nobody's photos. */
const POOLS = {
  pdf: createWorkerPool<string, CleaningResult>({
    name: 'project-pdf',
    memoryLimitMb: 512,
    ...limits,
  }),
  image: createWorkerPool<string, CleaningResult>({
    name: 'project-image',
    memoryLimitMb: 384,
    ...limits,
  }),
};

export type FileKind = keyof typeof POOLS;

/** Cleans the upload in a scratch folder, or throws the problem that names what is wrong with it. */
export async function cleanUpload(kind: FileKind, folder: string): Promise<Measures> {
  const result = await POOLS[kind].run(folder).catch((error: unknown) => {
    throw hitLimit(error) ? projectProblems.file_too_complex() : error;
  });
  if ('refused' in result) throw projectProblems[result.refused]();
  return result;
}

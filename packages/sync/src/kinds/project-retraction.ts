import { errorCode } from '../api-error';
import { hasTexts } from '../json';
import type { Envelope, TransferHandler } from './handler';

/** Follows a new project that was discarded on its way, and may have arrived all the same. */
export interface ProjectRetractionItem extends Envelope {
  kind: 'projectRetraction';
  projectId: string;
  title: string;
}

export const projectRetraction: TransferHandler<ProjectRetractionItem> = {
  countsAs: 'changes',
  group: (item) => item.projectId,
  isWhole: (record) => hasTexts(record, ['projectId', 'title']),
  send: (item, { call }) =>
    call('DELETE /projects/:id', { params: { id: item.projectId } }).catch((error: unknown) => {
      if (errorCode(error) !== 'not_found') throw error;
    }),
};

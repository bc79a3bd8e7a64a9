import { ApiError } from '@makerspace/sync/api-error';
import { setStringAsync } from 'expo-clipboard';

import type { FileSource, SavedPlace, Transfer } from '@/lib/file-source';

import { localCopy } from './downloads.service.web';

/** A tab reads its file again on a reload or a save, so the address has to outlast the opening. */
const ADDRESS_LIFE_MS = 600_000;

function addressOf(file: File): string {
  const address = URL.createObjectURL(file);
  setTimeout(() => URL.revokeObjectURL(address), ADDRESS_LIFE_MS);
  return address;
}

function download(file: File): void {
  const link = document.createElement('a');
  Object.assign(link, { href: addressOf(file), download: file.name }).click();
}

/** Whether the browser's share sheet took it. Closing the sheet counts. */
async function offer(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

/** After a long download the browser blocks the tab. A second tap finds the file kept, in time. */
export async function openFile(
  source: FileSource,
  transfer: Transfer,
  isWanted = (): boolean => true,
): Promise<boolean> {
  const file = await localCopy(source, transfer);
  if (!isWanted()) return false;
  // An app on an iPhone's home screen has no tabs, and the window that it opens cannot read a blob.
  if ('standalone' in navigator && navigator.standalone) {
    if (!(await offer({ files: [file] }))) download(file);
  } else if (source.type !== 'pdf' || !navigator.pdfViewerEnabled) download(file);
  else if (!window.open(addressOf(file))) throw new ApiError('tab_blocked');
  return true;
}

export async function saveFile(source: FileSource, transfer: Transfer): Promise<SavedPlace> {
  download(await localCopy(source, transfer));
  return { place: 'downloads' };
}

async function shareOrCopy(data: ShareData, copy: string): Promise<'shared' | 'copied'> {
  if (await offer(data)) return 'shared';
  if (!(await setStringAsync(copy))) throw new ApiError('not_shared');
  return 'copied';
}

export function shareLink(url: string, title: string): Promise<'shared' | 'copied'> {
  return shareOrCopy({ title, text: title, url }, url);
}

export function shareText(text: string): Promise<'shared' | 'copied'> {
  return shareOrCopy({ text }, text);
}

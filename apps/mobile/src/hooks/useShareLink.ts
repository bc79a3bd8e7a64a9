import { useTranslation } from 'react-i18next';

import { shareLink } from '@/services/files.service';
import { toast } from '@/store/toast.store';

/** Sends a link through the share sheet, and says so if it was copied instead, or not sent. */
export function useShareLink(): (url: string, title: string) => Promise<void> {
  const { t } = useTranslation();
  return async (url, title) => {
    try {
      if ((await shareLink(url, title)) === 'copied') toast.success(t('files.linkCopied'));
    } catch {
      toast.error(t('files.errors.not_shared'));
    }
  };
}

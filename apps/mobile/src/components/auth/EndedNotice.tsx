import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useSessionStore } from '@/store/session.store';

/** What the last session left unsent, and why it ended if the user did not end it. */
export function EndedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const ended = useSessionStore((state) => state.ended);
  if (!ended) return null;
  return (
    <>
      {ended.reason !== 'signed_out' && (
        <Notice
          tone="danger"
          icon="phone-portrait-outline"
          message={t(`common.errors.${ended.reason}`)}
        />
      )}
      {ended.unsynced > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={t('sync.left', { count: ended.unsynced })}
        />
      )}
    </>
  );
}

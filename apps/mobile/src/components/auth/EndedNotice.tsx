import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useSessionStore } from '@/store/session.store';

/** Why the last session ended without being asked to, and what it left unsent. */
export function EndedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const ended = useSessionStore((state) => state.ended);
  if (!ended) return null;
  return (
    <>
      <Notice
        tone="danger"
        icon="phone-portrait-outline"
        message={t(`common.errors.${ended.reason}`)}
      />
      {ended.unsynced > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={`${t('common.signIn.unsynced', { count: ended.unsynced })} ${t('common.signIn.unsyncedLater')}`}
        />
      )}
    </>
  );
}

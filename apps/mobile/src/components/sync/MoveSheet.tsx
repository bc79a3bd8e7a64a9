import type { OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import { sessionName } from '@makerspace/domain/sessions/name';
import { type MovableItem, moveToSession } from '@makerspace/sync/moving';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { device } from '@/services/device.service';
import { confirm } from '@/store/confirm.store';
import { useOfflineStore } from '@/store/offline.store';
import { showFailure } from '@/store/show-failure';

const NEAREST = 4;

interface Props {
  /** Any of the items whose session the server lacks. */
  item: MovableItem;
  onClose: () => void;
}

/** Offers the sessions that the device holds, the nearest in time first. */
export function MoveSheet({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sessions = useOfflineStore((state) => state.sessions);
  const time = Date.parse(item.resent?.session?.startsAt ?? item.clientMarkedAt);
  const distance = ({ startsAt }: OfflineSession): number => Math.abs(Date.parse(startsAt) - time);
  const choices = sessions
    .filter(({ id, status }) => id !== item.sessionId && status !== 'cancelled')
    .sort((a, b) => distance(a) - distance(b));

  async function move(session: OfflineSession): Promise<void> {
    const isSure = await confirm({
      title: t('sync.moveTitle'),
      message: `${sessionName(session)}\n${format.dateTime(session.startsAt)}`,
      confirmLabel: t('sync.moveConfirm'),
    });
    if (!isSure) return;
    onClose();
    await moveToSession(device, item.sessionId, session.id).then(device.sync.sync, showFailure);
  }

  return (
    <Sheet title={t('sync.move')} onClose={onClose}>
      <ShowMore items={choices} first={NEAREST}>
        {(session) => (
          <Row
            key={session.id}
            testID="move-choice"
            icon="calendar-outline"
            title={sessionName(session)}
            subtitle={format.dateTime(session.startsAt)}
            onPress={() => move(session)}
          />
        )}
      </ShowMore>
      <Text variant="small" muted>
        {t('sync.moveHint')}
      </Text>
    </Sheet>
  );
}

import { KINDS } from '@makerspace/domain/notifications/kinds';
import type { Notification } from '@makerspace/domain/notifications/schemas';
import { wordingOf } from '@makerspace/domain/notifications/wording';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { followLink } from '@/hooks/useInbox';
import { useLanguage } from '@/hooks/useLanguage';
import { linkOf } from '@/lib/notification-link';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

interface Props {
  notification: Notification;
}

export function NotificationRow({ notification }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, body } = wordingOf(notification, useLanguage());
  const unread = notification.readAt === null;
  const sent = t('staff.inbox.sent', { time: format.dateTime(notification.createdAt) });
  const spoken = [unread && t('staff.inbox.unread'), title, body, sent];
  return (
    <Row
      {...KINDS[notification.kind].look}
      testID={unread ? 'notification-unread' : 'notification-read'}
      title={title}
      accessibilityLabel={spoken.filter(Boolean).join('. ')}
      style={[styles.row, unread && styles.unread]}
      onPress={() => followLink(linkOf(notification), { unread })}
    >
      <Text variant="small">{body}</Text>
      <View style={styles.foot}>
        {unread && <View style={styles.dot} />}
        <Text variant="caption" muted>
          {sent}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 4, borderLeftColor: 'transparent' },
  unread: { borderLeftColor: colors.primary },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.primary },
});

import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Stack';
import { space } from '@/theme/layout';

interface Props {
  session: SessionSummary;
  /** Badges to put first. */
  children?: ReactNode;
}

/** A line of badges, ending with what is unusual about the session. */
export function SessionFlags({ session, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, isSpecial } = session;
  return (
    <Inline gap="xs" style={styles.line}>
      {children}
      {status === 'cancelled' && <Badge tone="danger" label={t('attendance.session.cancelled')} />}
      {status === 'changed' && <Badge tone="info" label={t('attendance.session.changed')} />}
      {isSpecial && <Badge tone="amber" icon="star" label={t('attendance.session.special')} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { marginTop: space.xs, maxWidth: '100%' } });

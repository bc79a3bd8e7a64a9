import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SessionBadges } from '@/components/sessions/SessionBadges';
import { Inline } from '@/components/ui/Stack';
import { space } from '@/theme/layout';

interface Props {
  session: SessionSummary;
  /** Badges to put first. */
  children?: ReactNode;
}

/** A line of badges, ending with what is unusual about the session. */
export function SessionFlags({ session, children }: Props): ReactElement {
  return (
    <Inline gap="xs" style={styles.line}>
      {children}
      <SessionBadges {...session} />
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { marginTop: space.xs, maxWidth: '100%' } });

import type { AuditLine } from '@makerspace/domain/privacy/schemas';
import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { NextPage } from '@/components/ui/NextPage';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { useAuditLog } from '@/hooks/usePrivacy';
import { auditText } from '@/lib/audit-text';

/** By an action's first word. */
const ICONS: Record<string, IconName> = {
  consent: 'shield-checkmark-outline',
  guardian: 'call-outline',
  staff: 'people-outline',
  student: 'trash-outline',
  certificate: 'ribbon-outline',
  project: 'globe-outline',
  request: 'chatbubble-outline',
  data: 'download-outline',
  course: 'school-outline',
  enrollment: 'school-outline',
  sessions: 'calendar-outline',
};

function AuditRow({ line }: { line: AuditLine }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, about, by } = auditText(t, line, useLanguage());
  return (
    <Row icon={ICONS[line.action.split('_')[0] ?? ''] ?? 'reader-outline'} title={title}>
      {about ? <Text variant="small">{about}</Text> : null}
      <Text variant="caption" muted>
        {[format.day(dayOf(line.at)), format.time(line.at), by].join(' · ')}
      </Text>
    </Row>
  );
}

export function AuditPages({ hubId }: { hubId: string }): ReactElement {
  const { t } = useTranslation();
  const log = useAuditLog(hubId);
  return (
    <QueryView query={log} empty={{ icon: 'reader-outline', title: t('privacy.audit.none') }}>
      {({ items }) => (
        <>
          {items.map((line) => (
            <AuditRow key={line.id} line={line} />
          ))}
          <NextPage query={log} />
        </>
      )}
    </QueryView>
  );
}

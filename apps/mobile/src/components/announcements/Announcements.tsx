import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAnnouncements } from '@/hooks/useAnnouncements';
import { useFormat } from '@/hooks/useFormat';
import { useOfflineData } from '@/hooks/useOfflineData';

/** A section of the staff home, which takes no room while there is nothing to say. */
export function Announcements(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { hubs } = useOfflineData();
  const announcements = useAnnouncements().data?.items;
  if (!announcements?.length) return null;

  const hubName = (hubId: string): string | undefined =>
    hubs.length > 1 ? hubs.find(({ hub }) => hub.id === hubId)?.hub.name : undefined;
  return (
    <Section title={t('staff.announce.section')}>
      {announcements.map(({ id, hubId, title, body, createdAt, toFamilies }) => (
        <Row
          key={id}
          testID="announcement"
          icon="megaphone-outline"
          title={title}
          subtitle={[
            format.dateTime(createdAt),
            hubName(hubId),
            toFamilies && t('term.announce.toFamilies'),
          ]
            .filter(Boolean)
            .join(' · ')}
        >
          <Text variant="small" selectable>
            {body}
          </Text>
        </Row>
      ))}
    </Section>
  );
}

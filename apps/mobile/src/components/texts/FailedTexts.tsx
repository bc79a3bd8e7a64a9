import { wordingOf } from '@makerspace/domain/notifications/wording';
import { formatPhone } from '@makerspace/domain/phone';
import type { HubTexts } from '@makerspace/domain/texts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { offerToTell } from '@/hooks/useTexts';

export function FailedTexts({ failures }: Pick<HubTexts, 'failures'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  return (
    <Section title={t('term.texts.failures')}>
      <ShowMore items={failures} first={3}>
        {({ id, phone, cause, content, createdAt, bulletinId }) => (
          <Row
            key={id}
            icon="alert-circle-outline"
            tone="danger"
            title={formatPhone(phone ?? '')}
            subtitle={t(`term.texts.causes.${cause}`)}
            onPress={bulletinId ? () => offerToTell({ bulletinId }) : undefined}
          >
            <Text variant="caption" muted>
              {[wordingOf(content, language).title, format.dateTime(createdAt)].join(' · ')}
            </Text>
          </Row>
        )}
      </ShowMore>
    </Section>
  );
}

import type { ConsentStatus } from '@makerspace/domain/privacy/schemas';
import { dayOf } from '@makerspace/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useFormat } from '@/hooks/useFormat';
import { goBack } from '@/hooks/useGoBack';
import { useConsentSummary } from '@/hooks/usePrivacy';
import type { Tone } from '@/theme/colors';

import { EraseSheet } from './EraseSheet';
import { PaperConsentSheet } from './PaperConsentSheet';

const LOOKS: Record<ConsentStatus, { icon: IconName; tone: Tone }> = {
  granted: { icon: 'checkmark-circle', tone: 'success' },
  waiting: { icon: 'time-outline', tone: 'warning' },
  refused: { icon: 'alert-circle', tone: 'danger' },
};

export function StudentPrivacy({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const summary = useConsentSummary(studentId);
  const { isCoordinator, hubs } = useActiveHub();
  const [sheet, setSheet] = useState<'paper' | 'erase'>();
  const close = (): void => setSheet(undefined);

  return (
    <Section title={t('privacy.consent.section')}>
      <QueryView compact query={summary}>
        {({ student, takingPart, publicProjects, paper }) => (
          <>
            <Card flush>
              <Row
                flat
                {...LOOKS[takingPart]}
                title={t('privacy.purpose.taking_part')}
                subtitle={t(`privacy.standing.${takingPart}`)}
              />
              <Row
                flat
                {...LOOKS[publicProjects]}
                title={t('privacy.purpose.public_projects')}
                subtitle={t(`privacy.standing.${publicProjects}`)}
              />
              <Row
                flat
                icon="document-text-outline"
                title={t('privacy.paper.record')}
                subtitle={
                  paper ? t('privacy.paper.last', { day: format.day(dayOf(paper.at)) }) : undefined
                }
                onPress={() => setSheet('paper')}
              />
            </Card>
            {isCoordinator && hubs.some(({ hubId }) => hubId === student.hubId) && (
              <Button
                variant="danger"
                icon="trash-outline"
                label={t('privacy.erase.open')}
                onPress={() => setSheet('erase')}
              />
            )}
            {sheet === 'paper' && <PaperConsentSheet student={student} onClose={close} />}
            {sheet === 'erase' && (
              <EraseSheet student={student} onErased={goBack} onClose={close} />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}

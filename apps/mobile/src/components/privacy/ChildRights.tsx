import type { ChildConsents, NewDataRequest } from '@makerspace/domain/privacy/schemas';
import type { PublicConsentState } from '@makerspace/domain/projects/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Inline } from '@/components/ui/Stack';
import { Toggle } from '@/components/ui/Toggle';
import { useLanguage } from '@/hooks/useLanguage';
import { useAnswerConsent } from '@/hooks/usePrivacy';
import { usePublicConsent } from '@/hooks/useProjects';
import { confirm } from '@/store/confirm.store';

import { ChildLine } from './ChildLine';
import { RequestSheet } from './RequestSheet';
import { TakingPartSheet } from './TakingPartSheet';

/** A consent that another guardian or a form gave shows as on, so that this one can withdraw it. */
const isOn = ({ consent, ownConsent }: PublicConsentState): boolean =>
  ownConsent ?? consent === 'granted';

export function ChildRights({ child }: { child: ChildConsents }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { student, takingPart, publicProjects } = child;
  const answer = useAnswerConsent(student.id, 'taking-part');
  const answerPublic = usePublicConsent(student.id);
  const [sheet, setSheet] = useState<'consent' | NewDataRequest['kind']>();
  const close = (): void => setSheet(undefined);
  const error = answer.error ?? answerPublic.error;

  const hintOf = (state: PublicConsentState): string =>
    t(
      `privacy.standing.${isOn(state) && state.consent !== 'granted' ? 'overruled' : state.consent}`,
    );

  async function withdraw(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('privacy.consent.withdrawTitle'),
      message: t('privacy.consent.withdrawMessage'),
      confirmLabel: t('privacy.consent.withdraw'),
      destructive: true,
    });
    if (isConfirmed) answer.mutate({ granted: false, language });
  }

  async function allowPages(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('projects.consent.title'),
      message: `${t('projects.consent.shownTitle')}: ${t('projects.consent.shown')}`,
      confirmLabel: t('privacy.consent.agree'),
    });
    if (isConfirmed) answerPublic.mutate(true);
  }

  return (
    <Card testID={`rights-${student.publicCode}`}>
      <ChildLine student={student} subtitle={child.hubName} />
      <Toggle
        label={t('privacy.purpose.taking_part')}
        hint={hintOf(takingPart)}
        value={isOn(takingPart)}
        disabled={answer.isPending}
        onChange={(on) => (on ? setSheet('consent') : withdraw())}
      />
      <Toggle
        label={t('privacy.purpose.public_projects')}
        hint={
          takingPart.consent === 'refused'
            ? t('privacy.standing.notTakingPart')
            : hintOf(publicProjects)
        }
        value={isOn(publicProjects)}
        disabled={answerPublic.isPending}
        onChange={(on) => (on ? allowPages() : answerPublic.mutate(false))}
      />
      <FailureNotice error={error} />
      <Inline>
        {(['correction', 'erasure'] as const).map((kind) => (
          <Button
            key={kind}
            grow
            variant="secondary"
            label={t(`privacy.ask.${kind}.title`)}
            onPress={() => setSheet(kind)}
          />
        ))}
      </Inline>
      {sheet === 'consent' && <TakingPartSheet child={child} onClose={close} />}
      {sheet && sheet !== 'consent' && (
        <RequestSheet student={student} kind={sheet} onClose={close} />
      )}
    </Card>
  );
}

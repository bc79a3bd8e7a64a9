import type { Child } from '@makerspace/domain/family/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BranchHero } from '@/components/branch/BranchHero';
import { CourseFeedback } from '@/components/feedback/CourseFeedback';
import { FeedbackCard } from '@/components/feedback/FeedbackCard';
import { FeedbackSheet, type FeedbackSubject } from '@/components/feedback/FeedbackSheet';
import { InvitationCard } from '@/components/invitations/InvitationCard';
import { AvatarOffer, AvatarPicker } from '@/components/projects/AvatarPicker';
import { Section } from '@/components/ui/Section';

import { ChildNews } from './ChildNews';
import { HubContact } from './HubContact';
import { LatestHomework } from './LatestHomework';
import { NextSession } from './NextSession';

export function ChildHome({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const [subject, setSubject] = useState<FeedbackSubject>();
  return (
    <>
      <BranchHero hubName={child.hubName} sessions={child.attendedCount} />
      <AvatarOffer student={child} />
      <NextSession child={child} />
      <ChildNews studentId={child.id} />
      {child.invitations.length > 0 && (
        <Section title={t('family.invitation.title')}>
          {child.invitations.map((invitation) => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          ))}
        </Section>
      )}
      <LatestHomework child={child} />
      <CourseFeedback courses={child.endedCourses} onRate={(course) => setSubject({ course })} />
      <FeedbackCard child={child} onRate={(session) => setSubject({ session })} />
      <HubContact child={child} />
      <AvatarPicker student={child} />
      {subject && (
        <FeedbackSheet {...subject} studentId={child.id} onClose={() => setSubject(undefined)} />
      )}
    </>
  );
}

import type { DirectoryEntry } from '@makerspace/domain/directory/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseChoice } from '@/components/courses/CourseChoice';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Input } from '@/components/ui/Input';
import { useActiveHub } from '@/hooks/useActiveHub';
import { hasDigits } from '@/lib/phone-search';

const CONSENTS = ['any', 'waiting', 'granted', 'refused'] as const;

export interface StudentFilter {
  courseId?: string;
  consent: (typeof CONSENTS)[number];
  phone: string;
}

export const EVERYONE: StudentFilter = { consent: 'any', phone: '' };

export function passes(
  entry: DirectoryEntry,
  { courseId, consent, phone }: StudentFilter,
): boolean {
  const { courseIds, takingPart, guardianPhones = [] } = entry;
  return (
    (!courseId || courseIds.includes(courseId)) &&
    (consent === 'any' || takingPart === consent) &&
    (!phone.trim() || guardianPhones.some((number) => hasDigits(number, phone)))
  );
}

interface Props {
  value: StudentFilter;
  onChange: (filter: StudentFilter) => void;
}

export function StudentFilters({ value: filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { hubId, isCoordinator } = useActiveHub();
  return (
    <Card>
      <CourseChoice
        hubId={hubId}
        label={t('hub.courses.one')}
        none={t('followUp.filter.any')}
        value={filter.courseId}
        onChange={(courseId) => onChange({ ...filter, courseId })}
      />
      <Choice
        label={t('followUp.filter.consent')}
        options={CONSENTS.map((value) => ({
          value,
          label: value === 'any' ? t('followUp.filter.any') : t(`privacy.standing.${value}`),
        }))}
        value={filter.consent}
        onChange={(consent) => onChange({ ...filter, consent })}
      />
      {isCoordinator && (
        <Input
          label={t('hub.guardians.phone')}
          hint={t('followUp.filter.phoneHint')}
          inputMode="tel"
          autoComplete="off"
          value={filter.phone}
          onChange={(phone) => onChange({ ...filter, phone })}
        />
      )}
    </Card>
  );
}

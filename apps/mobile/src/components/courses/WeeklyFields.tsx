import { vacantDays, weeklyDays } from '@makerspace/domain/courses/weekly';
import { weekdayNames } from '@makerspace/domain/format-date';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { Day } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffChoice } from '@/components/hub/StaffChoice';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Inline } from '@/components/ui/Stack';
import { TimeField } from '@/components/ui/TimeField';
import { useClosures } from '@/hooks/useClosures';
import type { Form } from '@/hooks/useForm';
import { useHubDetails } from '@/hooks/useHub';
import { useLanguage } from '@/hooks/useLanguage';

export interface WeeklyValues {
  weekdays: number[];
  startTime: string;
  endTime: string;
  trainerId: string;
}

export const BLANK_WEEKLY: WeeklyValues = {
  weekdays: [],
  startTime: '09:00',
  endTime: '11:00',
  trainerId: '',
};

interface Props extends Pick<Form<WeeklyValues, unknown>, 'field'> {
  hubId: string;
  /** The days that the sessions will span, for counting them. Either may still be empty. */
  first: Day;
  last: Day;
  /** The sessions that the course has already. */
  planned?: SessionSummary[];
}

export function WeeklyFields({ field, hubId, first, last, planned = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const names = weekdayNames(useLanguage());
  const staff = useHubDetails(hubId).data?.staff ?? [];
  const { value: weekdays, onChange, error } = field('weekdays');
  const endTime = field('endTime');
  const closures = useClosures(hubId).data?.items ?? [];
  const days = first && last ? weeklyDays(first, last, weekdays) : [];
  const times = { startTime: field('startTime').value, endTime: endTime.value };
  const total = vacantDays(days, times, planned, closures).length;
  const counts = [
    t('term.weekly.toAdd', { total }),
    total < days.length && t('term.weekly.skipped', { total: days.length - total }),
  ];

  return (
    <>
      <Field
        label={t('hub.weekly.days')}
        hint={days.length > 0 ? counts.filter(Boolean).join('\n') : undefined}
        error={error && t('hub.weekly.chooseDay')}
      >
        <Inline role="group" aria-label={t('hub.weekly.days')}>
          {names.map((name, day) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              selected={weekdays.includes(day)}
              onPress={() =>
                onChange(
                  weekdays.includes(day) ? weekdays.filter((it) => it !== day) : [...weekdays, day],
                )
              }
            />
          ))}
        </Inline>
      </Field>
      <TimeField label={t('hub.weekly.starts')} {...field('startTime')} />
      <TimeField
        label={t('hub.weekly.ends')}
        {...endTime}
        error={endTime.error && t('hub.weekly.endsTooEarly')}
      />
      <StaffChoice label={t('common.roles.trainer')} staff={staff} {...field('trainerId')} />
    </>
  );
}

import { takesExtraClasses } from '@makerspace/domain/attendance/extra-classes';
import type { Course } from '@makerspace/domain/courses/schemas';
import { dayOf, HOUR_MS, instantOn, MINUTE_MS, timeOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import { type ReactElement, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Choice, type Option } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { useCourseLabel } from '@/hooks/useCourseLabel';
import { useNow } from '@/hooks/useNow';
import { device } from '@/services/device.service';
import { useOfflineStore } from '@/store/offline.store';
import { stored } from '@/store/register-changes';

const STEP_MS = 5 * MINUTE_MS;
const HOURS = [1, 1.5, 2, 3];

interface SheetProps {
  courses: Option<string>[];
  now: number;
  onClose: () => void;
}

function ExtraClassSheet({ courses, now, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [courseId, setCourseId] = useState(courses.length === 1 ? courses[0]?.value : undefined);
  const [day] = useState(dayOf(now));
  const [time, setTime] = useState(timeOf(now - (now % STEP_MS)));
  const [hours, setHours] = useState(1.5);
  const [isStarting, whileStarting] = useTransition();

  async function start(): Promise<void> {
    if (!courseId) return;
    const startsAt = instantOn(day, time);
    const endsAt = startsAt + hours * HOUR_MS;
    const sessionId = await stored(device.turnUps.startClass({ courseId, startsAt, endsAt }));
    if (!sessionId) return;
    void device.sync.sync();
    onClose();
    router.push(`/session/${sessionId}`);
  }

  return (
    <Sheet
      title={t('attendance.extra.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('attendance.extra.start')}
          testID="extra-start"
          disabled={!courseId}
          loading={isStarting}
          onPress={() => whileStarting(start)}
        />
      }
    >
      <Choice
        label={t('attendance.extra.course')}
        options={courses}
        value={courseId}
        onChange={setCourseId}
      />
      <TimeField label={t('attendance.extra.startsAt')} value={time} onChange={setTime} />
      <Choice
        grow
        label={t('attendance.extra.hours')}
        options={HOURS.map((value) => ({ value, label: String(value) }))}
        value={hours}
        onChange={setHours}
      />
      <Text variant="small" muted>
        {t('attendance.extra.hint')}
      </Text>
    </Sheet>
  );
}

/** Starts a class that is not on the timetable, of a course that is running or has just ended. */
export function ExtraClassButton(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const hubs = useOfflineStore((state) => state.hubs);
  const labelOf = useCourseLabel();
  const [isOpen, setOpen] = useState(false);
  const today = dayOf(now);
  const isTaught = (course: Course): boolean =>
    course.startDate <= today && takesExtraClasses(course, today);
  const courses = hubs.flatMap(({ hub, courses: all }) =>
    all.filter(isTaught).map((course) => ({
      value: course.id,
      label: hubs.length > 1 ? `${labelOf(course)} · ${hub.name}` : labelOf(course),
    })),
  );

  if (!courses.length) return null;
  return (
    <>
      <Button
        variant="ghost"
        icon="add-circle-outline"
        label={t('attendance.extra.title')}
        testID="extra-class"
        onPress={() => setOpen(true)}
      />
      {isOpen && <ExtraClassSheet courses={courses} now={now} onClose={() => setOpen(false)} />}
    </>
  );
}

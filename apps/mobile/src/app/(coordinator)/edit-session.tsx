import { day as daySchema } from '@makerspace/domain/fields';
import { dayOf } from '@makerspace/domain/time';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionForm } from '@/components/timetable/SessionForm';
import { Empty } from '@/components/ui/Empty';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useNow } from '@/hooks/useNow';
import { useOfflineData } from '@/hooks/useOfflineData';
import { useSession } from '@/hooks/useSessions';

/** `id` changes a session. Otherwise one is added, to `courseId` or on `day` if those are given. */
export default function EditSessionScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; courseId?: string; day?: string }>();
  const { t } = useTranslation();
  const { hubId } = useActiveHub();
  const today = dayOf(useNow());
  const offline = useOfflineData();
  const held = offline.sessions.find(({ id }) => id === params.id);
  const fetched = useSession(held ? undefined : params.id);

  const session = held ?? fetched.data;
  const day = daySchema.safeParse(params.day).data;
  const courseId = session?.courseId ?? params.courseId;
  const courses = offline.hubs
    .flatMap((hub) => hub.courses)
    .filter((it) =>
      courseId
        ? it.id === courseId
        : it.hubId === hubId && it.endDate >= (day && day < today ? day : today),
    );

  const awaited = params.id && !session ? fetched : offline;
  const isReady = awaited === offline && !offline.isPending && !offline.error;
  if (isReady && courses[0]) {
    return <SessionForm hubId={courses[0].hubId} courses={courses} session={session} day={day} />;
  }
  return (
    <Screen title={t(params.id ? 'staff.session.change' : 'staff.session.add')}>
      <QueryView query={{ ...awaited, data: isReady || undefined }}>
        {() => (
          <Empty
            icon="school-outline"
            title={t('staff.session.noCourse')}
            message={t('staff.session.noCourseMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

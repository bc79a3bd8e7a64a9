import { ID_CARDS_PER_PAGE } from '@makerspace/domain/students/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseChoice } from '@/components/courses/CourseChoice';
import { IdCardButtons } from '@/components/students/IdCardButtons';
import { IdCardPreview } from '@/components/students/IdCardPreview';
import { Empty } from '@/components/ui/Empty';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useHubDetails } from '@/hooks/useHub';

export default function IdCardsScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const details = useHubDetails(hubId);
  const [courseId, setCourseId] = useState<string>();

  return (
    <Screen title={t('hub.menu.idCards')} subtitle={hubName} onRefresh={details.refetch}>
      <QueryView query={details}>
        {({ students: [sample] }) =>
          sample ? (
            <>
              <IdCardPreview hubName={hubName} student={sample} />
              <Text muted>{t('hub.idCards.about', { perPage: ID_CARDS_PER_PAGE })}</Text>
              <CourseChoice
                hubId={hubId}
                label={t('hub.idCards.for')}
                none={t('hub.idCards.everyone')}
                value={courseId}
                onChange={setCourseId}
              />
              <IdCardButtons key={courseId} hubId={hubId} name={hubName} only={{ courseId }} />
            </>
          ) : (
            <Empty
              icon="id-card-outline"
              title={t('hub.students.empty')}
              message={t('hub.students.emptyHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

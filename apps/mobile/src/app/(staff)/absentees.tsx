import { MISSED_RUNNING } from '@makerspace/domain/absences/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsenteeCard } from '@/components/students/AbsenteeCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useAbsentees } from '@/hooks/useFollowUp';

export default function AbsenteesScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const sessions = MISSED_RUNNING;
  return (
    <Screen title={t('followUp.absentees.title')} subtitle={hubName}>
      <QueryView
        query={useAbsentees(hubId)}
        empty={{ icon: 'checkmark-done', title: t('followUp.absentees.none', { sessions }) }}
      >
        {({ items }) => (
          <>
            <Text variant="caption" muted>
              {t('followUp.absentees.hint', { sessions })}
            </Text>
            <ShowMore items={items}>
              {(absentee) => <AbsenteeCard key={absentee.student.id} {...absentee} />}
            </ShowMore>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

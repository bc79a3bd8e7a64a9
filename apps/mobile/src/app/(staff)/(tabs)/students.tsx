import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HubChooser } from '@/components/hub/HubChooser';
import { AbsenteeCount } from '@/components/students/AbsenteeCount';
import { AddStudentSheet } from '@/components/students/AddStudentSheet';
import { StudentDirectory } from '@/components/students/StudentDirectory';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useHubDetails } from '@/hooks/useHub';

export default function StudentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName, isCoordinator } = useActiveHub();
  const details = useHubDetails(hubId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen tab title={t('common.tabs.students')} subtitle={hubName} onRefresh={details.refetch}>
      <HubChooser />
      {isCoordinator && (
        <Inline>
          <Button
            grow
            variant="secondary"
            icon="person-add-outline"
            label={t('hub.students.add')}
            onPress={() => setIsAdding(true)}
          />
          <Button
            grow
            variant="secondary"
            icon="cloud-upload-outline"
            label={t('roster.import')}
            onPress={() => router.push('/import-roster')}
          />
        </Inline>
      )}
      {!isCoordinator && details.data?.hub.trainersSeeFeedback && (
        <Row
          icon="star-outline"
          tone="amber"
          title={t('hub.menu.feedback')}
          onPress={() => router.push('/feedback')}
        />
      )}
      <AbsenteeCount hubId={hubId} />
      <QueryView
        query={details}
        isEmpty={({ students }) => students.length === 0}
        empty={{
          icon: 'people-outline',
          title: t('hub.students.empty'),
          message: t(isCoordinator ? 'hub.students.emptyHint' : 'hub.students.emptyForTrainer'),
        }}
      >
        {({ students }) => <StudentDirectory key={hubId} hubId={hubId} students={students} />}
      </QueryView>
      {isAdding && <AddStudentSheet hubId={hubId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

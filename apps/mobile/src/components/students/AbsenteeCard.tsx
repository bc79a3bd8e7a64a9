import type { Absentee } from '@makerspace/domain/absences/schemas';
import { dayOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionCard';
import { Avatar } from '@/components/ui/Avatar';
import { CallButton } from '@/components/ui/CallButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

export function AbsenteeCard(absentee: Absentee): ReactElement {
  const { student, missed, since, courseTitles, guardianPhones } = absentee;
  const { t } = useTranslation();
  const day = useFormat().day(dayOf(since), 'short');
  const row = {
    testID: 'absentee',
    title: student.publicCode,
    subtitle: [t('followUp.absentees.missed', { total: missed, day }), ...courseTitles].join('\n'),
    leading: <Avatar avatarKey={student.avatarKey} />,
    onPress: () => router.push(`/student/${student.id}`),
  };
  if (!guardianPhones) return <Row {...row} />;
  const calls = guardianPhones.map((phone) => <CallButton key={phone} phone={phone} />);
  return (
    <ActionCard
      {...row}
      buttons={calls.length > 0 ? calls : <Text muted>{t('hub.guardians.empty')}</Text>}
    />
  );
}

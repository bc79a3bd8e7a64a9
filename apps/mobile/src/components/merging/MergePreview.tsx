import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Choice } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGuardians } from '@/hooks/useStudents';
import { personText } from '@/lib/audit-text';

interface Props {
  pair: StudentBadge[];
  keptId: string;
  onKeep: (studentId: string) => void;
}

function GuardiansLine({ id, publicCode }: StudentBadge): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView compact query={useGuardians(id)}>
      {({ items }) => (
        <Text variant="small">
          {`${publicCode}: ${items.map((it) => personText(t, it)).join(', ') || t('reports.merge.noGuardian')}`}
        </Text>
      )}
    </QueryView>
  );
}

export function MergePreview({ pair, keptId, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" message={t('reports.merge.warning')} />
      <Choice
        label={t('reports.merge.keep')}
        options={pair.map(({ id, publicCode, avatarKey }) => ({
          value: id,
          label: publicCode,
          leading: <Avatar avatarKey={avatarKey} size={28} />,
        }))}
        value={keptId}
        onChange={onKeep}
      />
      <Stack gap="xs">
        <Text variant="label">{t('reports.merge.guardians')}</Text>
        {pair.map((student) => (
          <GuardiansLine key={student.id} {...student} />
        ))}
      </Stack>
      <Text variant="small" muted>
        {t('reports.merge.effect')}
      </Text>
    </>
  );
}

import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentPicker } from '@/components/students/StudentPicker';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Sheet } from '@/components/ui/Sheet';
import { useInvite } from '@/hooks/useInvitations';
import { toast } from '@/store/toast.store';

interface Props {
  sessionId: string;
  /** Those who are not invited yet. */
  students: StudentBadge[];
  onClose: () => void;
}

export function InviteSheet({ sessionId, students, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string[]>([]);
  const invite = useInvite(sessionId);
  const onSuccess = (): void => {
    onClose();
    toast.success(t('family.invite.sent'));
  };
  return (
    <Sheet
      title={t('family.invite.choose')}
      dirty={chosen.length > 0}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={invite.error} />
          <Button
            label={t('family.invite.send')}
            disabled={chosen.length === 0}
            loading={invite.isPending}
            onPress={() => invite.mutate(chosen, { onSuccess })}
          />
        </>
      }
    >
      <StudentPicker students={students} value={chosen} onChange={setChosen} />
    </Sheet>
  );
}

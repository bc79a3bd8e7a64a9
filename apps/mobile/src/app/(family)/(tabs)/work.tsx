import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildScreen } from '@/components/family/ChildScreen';
import { SessionWork } from '@/components/family/SessionWork';
import { type WorkKind, WorkSwitch } from '@/components/family/WorkSwitch';
import { ProjectList } from '@/components/projects/ProjectList';

export default function WorkScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<WorkKind>('sessions');
  return (
    <ChildScreen title={t('common.tabs.work')}>
      {({ id }) => (
        <>
          <WorkSwitch value={kind} onChange={setKind} />
          {kind === 'sessions' ? <SessionWork studentId={id} /> : <ProjectList studentId={id} />}
        </>
      )}
    </ChildScreen>
  );
}

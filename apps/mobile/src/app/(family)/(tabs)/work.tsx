import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildScreen } from '@/components/family/ChildScreen';
import { SessionWork } from '@/components/family/SessionWork';
import { ProjectList } from '@/components/projects/ProjectList';
import { Choice } from '@/components/ui/Choice';

export default function Work(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState('sessions');
  return (
    <ChildScreen title={t('common.tabs.work')}>
      {({ id }) => (
        <>
          <Choice
            grow
            hideLabel
            label={t('family.work.show')}
            value={kind}
            onChange={setKind}
            options={[
              { value: 'sessions', label: t('family.work.sessions'), icon: 'book-outline' },
              { value: 'projects', label: t('family.work.projects'), icon: 'cube-outline' },
            ]}
          />
          {kind === 'sessions' ? <SessionWork studentId={id} /> : <ProjectList studentId={id} />}
        </>
      )}
    </ChildScreen>
  );
}

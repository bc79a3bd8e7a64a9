import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

/** Opens the editor, with no network, for one child or for a session's children. */
export function AddProjectButton(
  about: { studentId: string } | { sessionId: string },
): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('projects.list.add')}
      icon="add"
      variant={'studentId' in about ? 'primary' : 'secondary'}
      onPress={() =>
        router.push({
          pathname: '/project-editor',
          params: about,
        })
      }
    />
  );
}

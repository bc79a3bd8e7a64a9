import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ProjectEditor } from '@/hooks/useProjectEditor';

interface Props {
  editor: ProjectEditor;
  disabled: boolean;
  onSave: () => unknown;
}

export function SaveBar({
  editor: { form, progress, cancel },
  disabled,
  onSave,
}: Props): ReactElement {
  const { t } = useTranslation();
  if (progress) {
    const { number, count, fraction } = progress;
    const label = t(fraction < 1 ? 'projects.editor.sending' : 'projects.editor.checking', {
      number,
      total: count,
    });
    return (
      <>
        <Text variant="label" aria-live="polite">
          {label}
        </Text>
        <ProgressBar value={(number - 1 + fraction) / count} label={label} />
        <Button label={t('common.cancel')} variant="outline" onPress={cancel} />
      </>
    );
  }

  // The field that is wrong may be scrolled out of view.
  const isInvalid = Object.keys(form.errors).length > 0;
  return (
    <>
      <Notice tone="danger" message={isInvalid ? t('projects.editor.invalid') : form.failure} />
      <Button
        label={form.failure ? t('common.retry') : t('common.save')}
        loading={form.busy}
        disabled={disabled}
        onPress={onSave}
      />
    </>
  );
}

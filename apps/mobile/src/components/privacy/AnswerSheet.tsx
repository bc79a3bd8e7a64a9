import { MAX_REQUEST_TEXT } from '@makerspace/domain/privacy/rules';
import { type DataRequest, requestAnswerSchema } from '@makerspace/domain/privacy/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/Choice';
import { FormSheet } from '@/components/ui/FormSheet';
import { Input } from '@/components/ui/Input';
import { useForm } from '@/hooks/useForm';
import { useAnswerRequest } from '@/hooks/usePrivacy';

interface Props {
  request: DataRequest;
  onClose: () => void;
}

export function AnswerSheet({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const answer = useAnswerRequest(request.id);
  // Erasing is what meets a request to erase, so an answer to one can only decline it.
  const isErasure = request.kind === 'erasure';
  const form = useForm(requestAnswerSchema, {
    status: isErasure ? 'declined' : 'done',
    answer: '',
  });
  return (
    <FormSheet
      title={t(`privacy.kind.${request.kind}`)}
      subtitle={request.student.publicCode}
      action={t(isErasure ? 'privacy.requests.decline' : 'privacy.requests.send')}
      form={form}
      onSave={answer.mutateAsync}
      onClose={onClose}
    >
      {!isErasure && (
        <Choice<string>
          grow
          label={t('privacy.requests.outcome')}
          options={(['done', 'declined'] as const).map((value) => ({
            value,
            label: t(`privacy.requests.${value}`),
          }))}
          {...form.field('status')}
        />
      )}
      <Input
        multiline
        label={t('privacy.requests.message')}
        hint={t('privacy.requests.messageHint')}
        limit={MAX_REQUEST_TEXT}
        {...form.field('answer')}
      />
    </FormSheet>
  );
}

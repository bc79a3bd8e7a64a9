import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Form } from '@/hooks/useForm';
import { toast } from '@/store/toast.store';

import { StarInput, type StarInputProps } from './Stars';

interface Props<Rating> {
  title: string;
  subtitle: string;
  form: Pick<Form<unknown, Rating>, 'submit' | 'failure' | 'busy' | 'dirty'>;
  stars: StarInputProps;
  text: ComponentProps<typeof Input>;
  /** Said before who can read it. */
  terms?: string;
  action: string;
  save: (rating: Rating) => Promise<unknown>;
  onClose: () => void;
}

/** Stars and some words, about a session or a course. */
export function RatingSheet<Rating>(props: Props<Rating>): ReactElement {
  const { title, subtitle, form, stars, text, terms, action, save, onClose } = props;
  const { t } = useTranslation();
  const send = async (rating: Rating): Promise<void> => {
    await save(rating);
    onClose();
    toast.success(t('family.rating.thanks'));
  };
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" message={form.failure} />
          <Button label={action} loading={form.busy} onPress={() => form.submit(send)} />
        </>
      }
    >
      <StarInput {...stars} />
      <Input multiline {...text} />
      <Text variant="caption" muted>
        {[terms, t('family.rating.readers')].filter(Boolean).join(' ')}
      </Text>
    </Sheet>
  );
}

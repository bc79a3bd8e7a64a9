import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, type SheetForm } from '@/components/ui/FormSheet';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { toast } from '@/store/toast.store';

import { StarInput, type StarInputProps } from './Stars';

interface Props<Rating> {
  title: string;
  subtitle: string;
  form: SheetForm<Rating>;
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
    toast.success(t('family.rating.thanks'));
  };
  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      action={action}
      form={form}
      onSave={send}
      onClose={onClose}
    >
      <StarInput {...stars} />
      <Input multiline {...text} />
      <Text variant="caption" muted>
        {[terms, t('family.rating.readers')].filter(Boolean).join(' ')}
      </Text>
    </FormSheet>
  );
}

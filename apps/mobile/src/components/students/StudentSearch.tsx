import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { Input } from '@/components/ui/Input';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'selectTextOnFocus'> {
  value: string;
  placeholder?: string;
  onChange: (search: string) => void;
}

export function StudentSearch(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      hideLabel
      icon="search"
      label={t('hub.students.search')}
      placeholder={t('common.search')}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}

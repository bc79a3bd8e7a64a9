import type { Language } from '@makerspace/domain/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice, type Option } from '@/components/ui/Choice';
import { useLanguage } from '@/hooks/useLanguage';
import { setLanguage } from '@/store/language.store';
import { toast } from '@/store/toast.store';

/** Each language in its own script, so that anyone can find theirs from any other. */
const OPTIONS: Option<Language>[] = [
  { value: 'si', language: 'si', label: 'සිංහල' },
  { value: 'ta', language: 'ta', label: 'தமிழ்' },
  { value: 'en', language: 'en', label: 'English' },
];

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const choose = (language: Language): void => {
    setLanguage({ language, unsaved: true }).catch(() => toast.error(t('common.errors.offline')));
  };
  return (
    <Choice
      label={t('common.profile.language')}
      hideLabel
      grow
      options={OPTIONS}
      value={useLanguage()}
      onChange={choose}
    />
  );
}

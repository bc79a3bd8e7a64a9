import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChoice } from '@/components/auth/LanguageChoice';
import { NoticeText } from '@/components/privacy/NoticeText';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';

export default function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.signIn.privacy')}>
      <LanguageChoice />
      <Card>
        <NoticeText level={2} />
      </Card>
    </Screen>
  );
}

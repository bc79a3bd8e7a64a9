import { NOTICE_VERSION } from '@makerspace/domain/privacy/notice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNoticeFacts } from '@/hooks/usePrivacy';

const PARTS = ['who', 'what', 'why', 'refusal', 'seen', 'kept', 'rights', 'complaints'] as const;

/** The wording ships with the app. Only the operator's details and period need the server. */
export function NoticeText({ level }: { level: 2 | 3 }): ReactElement {
  const { t } = useTranslation();
  const { data: facts, isFetching } = useNoticeFacts();
  const months = facts?.retentionMonths;
  const particulars: Partial<Record<(typeof PARTS)[number], (string | null | undefined)[]>> = {
    who: [facts?.operatorName, facts?.operatorContact],
    kept: facts && [
      months ? t('privacy.notice.period', { count: months }) : t('privacy.notice.noPeriod'),
    ],
  };

  return (
    <Stack gap="lg">
      {!facts && !isFetching && <Notice tone="amber" message={t('privacy.notice.partial')} />}
      {PARTS.map((part) => (
        <Stack key={part} gap="xs">
          <Text variant="strong" heading={level}>
            {t(`privacy.notice.${part}.title`)}
          </Text>
          <Text variant="small" muted>
            {t(`privacy.notice.${part}.text`)}
          </Text>
          {particulars[part]?.filter(Boolean).map((line) => (
            <Text key={line} variant="label" selectable>
              {line}
            </Text>
          ))}
        </Stack>
      ))}
      <Text variant="caption" muted>
        {t('privacy.notice.version', { version: NOTICE_VERSION })}
      </Text>
    </Stack>
  );
}

import type { BulletinReport } from '@makerspace/domain/texts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTextBulletin } from '@/hooks/useTexts';

const COUNTS = [
  ['sent', 'success'],
  ['queued', 'info'],
  ['failed', 'danger'],
  ['optedOut', 'neutral'],
] as const;

/** What has become of a bulletin's texts, and the button that sends those still to go. */
export function TextOffer({ bulletin }: { bulletin: BulletinReport }): ReactElement {
  const { t } = useTranslation();
  const { id, guardians, leftToday, isCurrent } = bulletin;
  const send = useTextBulletin(id);
  const due = isCurrent ? guardians.untexted + guardians.failed : 0;
  const count = Math.min(due, leftToday);
  const shown = COUNTS.filter(([name]) => guardians[name] > 0);
  return (
    <>
      {shown.length > 0 && (
        <Inline gap="xs" aria-live="polite">
          {shown.map(([name, tone]) => (
            <Badge
              key={name}
              tone={tone}
              label={t(`term.texts.counts.${name}`, { total: guardians[name] })}
            />
          ))}
        </Inline>
      )}
      {due > count && (
        <Notice tone="warning" message={t('term.texts.overCap', { left: leftToday })} />
      )}
      <FailureNotice error={send.error} />
      {count > 0 && (
        <>
          <Button
            icon="send"
            label={t('term.texts.send', { count })}
            loading={send.isPending}
            onPress={() => send.mutate()}
          />
          <Text variant="caption" muted>
            {t('term.texts.cost')}
          </Text>
        </>
      )}
    </>
  );
}

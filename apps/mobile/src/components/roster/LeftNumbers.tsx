import { answersByKey, withAnswers } from '@makerspace/domain/roster/answers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import type { Preview } from '@/hooks/useRosterImport';
import { unbrokenPhone } from '@/lib/phone-text';

export function LeftNumbers({ request, result, onChange }: Preview): ReactElement | null {
  const { t } = useTranslation();
  if (result.leftNumbers.length === 0) return null;
  const answers = answersByKey(request.unlink);
  const options = [
    { value: '', label: t('roster.keepLinked') },
    { value: 'left', label: t('roster.unlink') },
    { value: 'wrong', label: t('roster.unlinkWrong') },
  ];
  return (
    <Section title={t('roster.left')}>
      <Notice tone="warning" message={t('roster.leftHint')} />
      <ShowMore items={result.leftNumbers} first={10}>
        {({ key, row, publicCode, phone }) => (
          <Card key={key}>
            <Choice
              label={`${t('roster.row', { row })} · ${publicCode} · ${unbrokenPhone(phone)}`}
              options={options}
              value={answers.get(key) ?? ''}
              onChange={(value) =>
                onChange((last) => ({
                  ...last,
                  unlink: withAnswers(last.unlink, { [key]: value }),
                }))
              }
            />
          </Card>
        )}
      </ShowMore>
    </Section>
  );
}

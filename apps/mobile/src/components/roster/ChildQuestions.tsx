import { answersByKey, withAnswers } from '@makerspace/domain/roster/answers';
import type { RosterQuestion } from '@makerspace/domain/roster/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Preview } from '@/hooks/useRosterImport';
import { unbrokenPhone } from '@/lib/phone-text';

const listed = (phones: string[]): string => phones.map(unbrokenPhone).join(', ');

/** The open rows that each share a guardian with one child, whom no other row could be. */
function onlyMatches(open: RosterQuestion[]): [row: number, publicCode: string][] {
  const codes = open.flatMap(({ candidates }) => candidates.map((child) => child.publicCode));
  return open.flatMap(({ row, phones, candidates: [child, rival] }) => {
    if (!child || rival || !phones.some((phone) => child.phones.includes(phone))) return [];
    const isOnly = codes.indexOf(child.publicCode) === codes.lastIndexOf(child.publicCode);
    return isOnly ? [[row, child.publicCode]] : [];
  });
}

export function ChildQuestions({ request, result, onChange }: Preview): ReactElement | null {
  const { t } = useTranslation();
  const { questions } = result;
  if (questions.length === 0) return null;
  const answers = answersByKey(request.children);
  const open = questions.filter(({ row }) => !answers.has(String(row)));
  const matches = onlyMatches(open);
  const answer = (pairs: [number, string][]): Promise<void> =>
    onChange((last) => ({
      ...last,
      children: withAnswers(last.children, Object.fromEntries(pairs)),
    }));

  return (
    <Section title={t('roster.sameChild')}>
      {open.length > 0 && (
        <Text variant="small" muted>
          {t('roster.sameChildHint')}
        </Text>
      )}
      <ShowMore items={questions} first={10}>
        {({ row, phones, candidates }) => (
          <Card key={row}>
            <Text variant="strong">{`${t('roster.row', { row })} · ${listed(phones)}`}</Text>
            {candidates.map((child) => (
              <Row
                key={child.publicCode}
                flat
                leading={<Avatar avatarKey={child.avatarKey} />}
                title={child.publicCode}
                subtitle={`${t(child.hasSameName ? 'roster.sameName' : 'roster.otherName')}\n${listed(child.phones)}`}
              />
            ))}
            <Choice
              hideLabel
              label={t('roster.row', { row })}
              options={[
                ...candidates.map(({ publicCode }) => ({
                  value: publicCode,
                  label: t('roster.isChild', { publicCode }),
                })),
                { value: 'new', label: t('roster.isNew') },
              ]}
              value={answers.get(String(row))}
              onChange={(value) => answer([[row, value]])}
            />
          </Card>
        )}
      </ShowMore>
      {open.length > 1 && (
        <Inline>
          {matches.length === open.length && (
            <Button
              grow
              variant="outline"
              label={t('roster.allSame')}
              onPress={() => answer(matches)}
            />
          )}
          <Button
            grow
            variant="outline"
            label={t('roster.allNew')}
            onPress={() => answer(open.map(({ row }) => [row, 'new']))}
          />
        </Inline>
      )}
    </Section>
  );
}

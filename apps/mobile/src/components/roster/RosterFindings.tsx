import type { RosterResult, RowNotice, RowProblem } from '@makerspace/domain/roster/schemas';
import { MAX_GUARDIANS } from '@makerspace/domain/students/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { Inline } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';

interface Props {
  result: RosterResult;
}

export function RosterCounts({ result }: Props): ReactElement {
  const { t } = useTranslation();
  const { created, unchanged, linked, unlinked, enrolled, problems } = result;
  const counts = [
    { name: 'created', value: created, icon: 'person-add-outline', tone: 'success' },
    { name: 'unchanged', value: unchanged, icon: 'people-outline', tone: 'brand' },
    { name: 'linked', value: linked, icon: 'call-outline', tone: 'info' },
    { name: 'unlinked', value: unlinked, icon: 'call-outline', tone: 'warning' },
    { name: 'enrolled', value: enrolled, icon: 'school-outline', tone: 'info' },
    { name: 'problems', value: problems.length, icon: 'alert-circle-outline', tone: 'warning' },
  ] as const;
  return (
    <Inline gap="md">
      {counts
        .filter(({ value }, index) => index < 2 || value > 0)
        .map(({ name, ...stat }) => (
          <Stat key={name} label={t(`roster.counts.${name}`)} {...stat} />
        ))}
    </Inline>
  );
}

interface ListProps {
  title: string;
  tone: 'warning' | 'info';
  remarks: (RowProblem | RowNotice)[];
}

/** 2–5, 8 */
function rangesOf(rows: number[]): string {
  const starts = rows.filter((row, at) => rows[at - 1] !== row - 1);
  const ends = rows.filter((row, at) => rows[at + 1] !== row + 1);
  return starts
    .map((start, at) => (start === ends[at] ? start : `${start}–${ends[at]}`))
    .join(', ');
}

function RemarkList({ title, tone, remarks }: ListProps): ReactElement | null {
  const { t } = useTranslation();
  const rowsByMessage = new Map<string, number[]>();
  for (const { row, code, otherRow, publicCode } of remarks) {
    const message = t(`roster.remarks.${code}`, { otherRow, publicCode, limit: MAX_GUARDIANS });
    if (!rowsByMessage.get(message)?.push(row)) rowsByMessage.set(message, [row]);
  }
  if (remarks.length === 0) return null;
  return (
    <Section title={title}>
      <ShowMore items={[...rowsByMessage]} first={10}>
        {([message, rows]) => (
          <Notice
            key={message}
            tone={tone}
            title={
              rows.length > 1
                ? t('roster.rows', { rows: rangesOf(rows) })
                : t('roster.row', { row: rows[0] })
            }
            message={message}
          />
        )}
      </ShowMore>
    </Section>
  );
}

/** `asked` are the remarks that the screen already shows as questions. */
export function RosterRemarks({ result, asked = [] }: Props & { asked?: string[] }): ReactElement {
  const { t } = useTranslation();
  const isLeft = ({ code }: RowProblem | RowNotice): boolean => !asked.includes(code);
  return (
    <>
      <RemarkList
        title={t('roster.problems')}
        tone="warning"
        remarks={result.problems.filter(isLeft)}
      />
      <RemarkList title={t('roster.notices')} tone="info" remarks={result.notices.filter(isLeft)} />
    </>
  );
}

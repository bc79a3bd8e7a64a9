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
  const { created, unchanged, linked, enrolled, problems } = result;
  const counts = [
    { name: 'created', value: created, icon: 'person-add-outline', tone: 'success' },
    { name: 'unchanged', value: unchanged, icon: 'people-outline', tone: 'brand' },
    { name: 'linked', value: linked, icon: 'call-outline', tone: 'info' },
    { name: 'enrolled', value: enrolled, icon: 'school-outline', tone: 'info' },
    { name: 'problems', value: problems.length, icon: 'alert-circle-outline', tone: 'warning' },
  ] as const;
  return (
    <Inline gap="md">
      {counts
        .filter(({ value }, index) => index < 2 || value > 0)
        .map(({ name, ...stat }) => (
          <Stat key={name} label={t(`hub.roster.counts.${name}`)} {...stat} />
        ))}
    </Inline>
  );
}

interface ListProps {
  title: string;
  tone: 'warning' | 'info';
  remarks: (RowProblem | RowNotice)[];
}

function RemarkList({ title, tone, remarks }: ListProps): ReactElement | null {
  const { t } = useTranslation();
  if (remarks.length === 0) return null;
  return (
    <Section title={title}>
      <ShowMore items={remarks} first={10}>
        {({ row, code, otherRow, publicCode }) => (
          <Notice
            key={`${row} ${code}`}
            tone={tone}
            title={t('hub.roster.row', { row })}
            message={t(`hub.roster.remarks.${code}`, {
              otherRow,
              publicCode,
              limit: MAX_GUARDIANS,
            })}
          />
        )}
      </ShowMore>
    </Section>
  );
}

export function RosterRemarks({ result }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RemarkList title={t('hub.roster.problems')} tone="warning" remarks={result.problems} />
      <RemarkList title={t('hub.roster.notices')} tone="info" remarks={result.notices} />
    </>
  );
}

import { COLUMN_ROLES, type ColumnRole, withAnswers } from '@makerspace/domain/roster/answers';
import type { RosterColumn } from '@makerspace/domain/roster/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Inline } from '@/components/ui/Stack';
import type { Preview } from '@/hooks/useRosterImport';

export function ColumnRoles({ result, onChange }: Preview): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<RosterColumn>();
  const nameOf = ({ letter, heading }: RosterColumn): string =>
    heading ? `${letter}: ${heading}` : t('roster.column', { letter });

  function choose({ letter }: RosterColumn, role: ColumnRole): void {
    setOpen(undefined);
    // Other columns may give other course titles, which those answers would no longer fit.
    void onChange((last) => ({
      ...last,
      columns: withAnswers(last.columns, { [letter]: role }),
      courses: undefined,
    }));
  }

  return (
    <Section title={t('roster.columnsTitle')}>
      <Card flush>
        {result.layout.roles.map((column) => (
          <Row key={column.letter} flat title={nameOf(column)} onPress={() => setOpen(column)}>
            <Inline gap="xs">
              <Badge
                tone={column.role === 'ignored' ? undefined : 'brand'}
                label={t(`roster.columns.${column.role}`)}
              />
              {column.isDoubtful && <Badge tone="warning" label={t('roster.doubtful')} />}
            </Inline>
          </Row>
        ))}
      </Card>
      {open && (
        <Sheet title={nameOf(open)} onClose={() => setOpen(undefined)}>
          <Choice
            label={t('roster.role')}
            hint={t('roster.roleHint')}
            options={COLUMN_ROLES.map((value) => ({ value, label: t(`roster.columns.${value}`) }))}
            value={open.role}
            onChange={(role) => choose(open, role)}
          />
        </Sheet>
      )}
    </Section>
  );
}

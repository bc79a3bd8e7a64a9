import type { RowsAre } from '@makerspace/domain/roster/answers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Preview } from '@/hooks/useRosterImport';

import { ChildQuestions } from './ChildQuestions';
import { ColumnRoles } from './ColumnRoles';
import { LeftNumbers } from './LeftNumbers';
import { RosterCourses } from './RosterCourses';
import { RosterCounts, RosterRemarks } from './RosterFindings';

const ASKED = [
  'maybe_known',
  'guardian_left',
  'course_unknown',
  'course_ended',
  'course_ambiguous',
];

export function RosterPreview({ hubId, ...preview }: Preview & { hubId: string }): ReactElement {
  const { t } = useTranslation();
  const { request, result, onChange } = preview;
  const { sheets, hidden, headingRow } = result.layout;
  const isLayoutInDoubt = result.problems.some(({ code }) => code.startsWith('layout_'));
  return (
    <>
      <Card>
        <Text variant="strong">{request.file.name}</Text>
        <Text variant="small" muted>
          {t('roster.read', { row: headingRow })}
        </Text>
        {Object.values(hidden).some(Boolean) && <Notice message={t('roster.hidden', hidden)} />}
        {sheets.length > 1 && (
          <Choice
            label={t('roster.sheet')}
            hint={t('roster.sheetHint')}
            options={sheets.map((label, value) => ({ label, value }))}
            value={request.sheet}
            // The answers were about the rows and columns of the other sheet.
            onChange={(sheet) => onChange(({ file, courseId }) => ({ file, courseId, sheet }))}
          />
        )}
        {(isLayoutInDoubt || request.rowsAre) && (
          <Choice<RowsAre>
            label={t('roster.rowsAre')}
            options={[
              { value: 'children', label: t('roster.rowsAreChildren') },
              { value: 'guardians', label: t('roster.rowsAreGuardians') },
            ]}
            value={request.rowsAre}
            onChange={(rowsAre) => onChange((last) => ({ ...last, rowsAre, courses: undefined }))}
          />
        )}
      </Card>
      <ColumnRoles {...preview} />
      <RosterCounts result={result} />
      <ChildQuestions {...preview} />
      <LeftNumbers {...preview} />
      <RosterCourses hubId={hubId} {...preview} />
      <RosterRemarks result={result} asked={ASKED} />
    </>
  );
}

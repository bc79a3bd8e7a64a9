import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseChoice } from '@/components/courses/CourseChoice';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { RosterImport, Shown } from '@/hooks/useRosterImport';

import { RosterCounts, RosterRemarks } from './RosterFindings';
import { ROSTER_COLUMNS } from './RosterGuide';

interface Props extends Shown {
  hubId: string;
  onChange: RosterImport['preview'];
}

export function RosterPreview({ hubId, request, result, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { sheets, columns, headingRow } = result.layout;
  return (
    <>
      <Card>
        <Text variant="strong">{request.file.name}</Text>
        <Text variant="small" muted>
          {t('hub.roster.read', { row: headingRow })}
        </Text>
        <Inline gap="xs">
          {ROSTER_COLUMNS.filter(({ column }) => columns[column].length > 0).map(({ column }) => (
            <Badge
              key={column}
              label={`${columns[column].join(', ')} · ${t(`hub.roster.columns.${column}`)}`}
            />
          ))}
        </Inline>
        {columns.otherPhone.length > 0 && (
          <Notice
            message={t('hub.roster.otherPhone', { columns: columns.otherPhone.join(', ') })}
          />
        )}
        {sheets.length > 1 && (
          <Choice
            label={t('hub.roster.sheet')}
            hint={t('hub.roster.sheetHint')}
            options={sheets.map((label, value) => ({ label, value }))}
            value={request.sheet}
            onChange={(sheet) => onChange({ sheet })}
          />
        )}
      </Card>
      <RosterCounts result={result} />
      <CourseChoice
        hubId={hubId}
        label={t('hub.roster.enrolIn')}
        none={t('hub.roster.noCourse')}
        value={request.courseId}
        onChange={(courseId) => onChange({ courseId })}
      />
      <RosterRemarks result={result} />
    </>
  );
}

import { pathOf } from '@makerspace/domain/api/address';
import { MARKS } from '@makerspace/domain/attendance/marks';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileButtons } from '@/components/files/FileButtons';
import { RegisterGrid } from '@/components/reports/RegisterGrid';
import { MarkBadge } from '@/components/ui/MarkBadge';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCourseRegister } from '@/hooks/useAttendanceReports';
import { useCourseLabel } from '@/hooks/useCourseLabel';
import { useLanguage } from '@/hooks/useLanguage';

export default function CourseRegisterScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const language = useLanguage();
  const courseLabel = useCourseLabel();
  const query = useCourseRegister(id);

  return (
    <Screen
      wide
      title={t('reports.grid.title')}
      subtitle={query.data && courseLabel(query.data.course)}
    >
      <QueryView
        query={query}
        isEmpty={({ rows, visitors, sessions }) =>
          rows.length + visitors.length === 0 || sessions.length === 0
        }
        empty={{
          icon: 'grid-outline',
          title: t('reports.grid.none'),
          message: t('reports.grid.noneHint'),
        }}
      >
        {(register) => (
          <>
            <Inline gap="xs">
              {MARKS.map((mark) => (
                <MarkBadge key={mark} mark={mark} />
              ))}
            </Inline>
            <RegisterGrid {...register} />
            <Text variant="caption" muted>
              {t('reports.grid.hint')}
            </Text>
            <FileButtons
              source={{
                type: 'xlsx',
                name: register.course.title,
                path: pathOf('GET /courses/:id/register.xlsx', {
                  params: { id },
                  query: { language },
                }),
              }}
              actions={['save']}
              labels={{ save: t('reports.grid.export') }}
            />
          </>
        )}
      </QueryView>
      {query.data && (
        <FileButtons
          source={{
            type: 'pdf',
            name: query.data.course.title,
            path: pathOf('GET /courses/:id/blank-register', { params: { id } }),
          }}
          actions={['open']}
          labels={{ open: t('reports.grid.print') }}
        />
      )}
    </Screen>
  );
}

import { searchByCode } from '@makerspace/domain/students/public-code';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Empty } from '@/components/ui/Empty';
import { Row } from '@/components/ui/Row';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';

import { StudentSearch } from './StudentSearch';

export function StudentList({ students }: { students: StudentBadge[] }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = searchByCode(students, search);
  return (
    <>
      <StudentSearch value={search} onChange={setSearch} />
      {found.length === 0 ? (
        <Empty compact icon="search" title={t('hub.students.noMatch')} />
      ) : (
        <>
          <Text variant="caption" muted>
            {t('hub.students.count', { count: found.length })}
          </Text>
          <Card flush>
            <ShowMore items={found}>
              {({ id, publicCode, avatarKey }) => (
                <Row
                  key={id}
                  flat
                  title={publicCode}
                  leading={<Avatar avatarKey={avatarKey} />}
                  onPress={() => router.push(`/student/${id}`)}
                />
              )}
            </ShowMore>
          </Card>
        </>
      )}
    </>
  );
}

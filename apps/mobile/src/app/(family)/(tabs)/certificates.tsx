import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateRow } from '@/components/certificates/CertificateRow';
import { NextPage } from '@/components/ui/NextPage';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCertificates } from '@/hooks/useCertificates';

export default function CertificatesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCertificates();
  return (
    <Screen tab title={t('common.tabs.certificates')}>
      <QueryView
        query={query}
        empty={{
          icon: 'ribbon-outline',
          title: t('certificates.none'),
          message: t('certificates.noneHint'),
        }}
      >
        {({ items }) => items.map((item) => <CertificateRow key={item.id} certificate={item} />)}
      </QueryView>
      <NextPage query={query} />
    </Screen>
  );
}

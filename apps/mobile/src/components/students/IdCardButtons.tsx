import { pathOf } from '@makerspace/domain/api/address';
import type { IdCardsQuery } from '@makerspace/domain/students/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileButtons } from '@/components/files/FileButtons';

interface Props {
  hubId: string;
  /** What the cards are of, for the file's name. */
  name: string;
  only: IdCardsQuery;
}

export function IdCardButtons({ hubId, name, only }: Props): ReactElement {
  const { t } = useTranslation();
  const path = pathOf('GET /hubs/:id/id-cards', { params: { id: hubId }, query: only });
  return (
    <FileButtons
      source={{ type: 'pdf', name: `${t('hub.menu.idCards')} ${name}`, path }}
      labels={{ open: t('hub.idCards.open') }}
    />
  );
}

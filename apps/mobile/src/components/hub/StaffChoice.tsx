import type { StaffMember } from '@makerspace/domain/hubs/schemas';
import { formatPhone } from '@makerspace/domain/phone';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/Choice';
import { useSessionStore } from '@/store/session.store';

type Props = Omit<ComponentProps<typeof Choice<string>>, 'options'> & { staff: StaffMember[] };

/** No names are stored, so staff are told apart by their numbers. */
export function StaffChoice({ staff, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const userId = useSessionStore((state) => state.user?.id);
  const options = staff.map(({ id, phone }) => ({
    value: id,
    label: id === userId ? t('hub.staff.you') : formatPhone(phone ?? ''),
  }));
  return <Choice {...choice} options={options} />;
}

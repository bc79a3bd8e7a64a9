import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RegisterScreen } from '@/components/register/RegisterScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRegister } from '@/hooks/useRegister';

export default function SessionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const register = useRegister(id);
  if (register.data) return <RegisterScreen key={id} register={register.data} />;
  return (
    <Screen title={t('attendance.session.title')}>
      <QueryView query={register}>{() => null}</QueryView>
    </Screen>
  );
}

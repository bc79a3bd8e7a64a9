import { formatPhone } from '@makerspace/domain/phone';
import { type Guardian, newGuardianSchema } from '@makerspace/domain/students/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnlinkSheet } from '@/components/privacy/UnlinkSheet';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PhoneInput } from '@/components/ui/PhoneInput';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useForm } from '@/hooks/useForm';
import { useGuardians, useLinkGuardian } from '@/hooks/useStudents';
import { colors } from '@/theme/colors';

interface Props {
  studentId: string;
}

const shownPhone = ({ phone }: Guardian): string => formatPhone(phone ?? '');

function LinkSheet({ studentId, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const link = useLinkGuardian(studentId);
  const form = useForm(newGuardianSchema, { phone: '' });
  return (
    <FormSheet
      title={t('hub.guardians.link')}
      action={t('hub.guardians.linkAction')}
      form={form}
      onSave={link.mutateAsync}
      onClose={onClose}
    >
      <PhoneInput
        label={t('hub.guardians.phone')}
        hint={t('hub.guardians.linkHint')}
        {...form.field('phone')}
      />
    </FormSheet>
  );
}

export function Guardians({ studentId }: Props): ReactElement {
  const { t } = useTranslation();
  const guardians = useGuardians(studentId);
  const [isLinking, setIsLinking] = useState(false);
  const [unlinking, setUnlinking] = useState<Guardian>();

  return (
    <Section
      title={t('hub.guardians.title')}
      action={{ label: t('hub.guardians.link'), onPress: () => setIsLinking(true) }}
    >
      <QueryView
        compact
        query={guardians}
        empty={{ icon: 'call-outline', title: t('hub.guardians.empty') }}
      >
        {({ items }) =>
          items.map((guardian) => (
            <Row
              key={guardian.id}
              icon="call-outline"
              title={shownPhone(guardian)}
              trailing={
                <IconButton
                  icon="person-remove-outline"
                  color={colors.danger.text}
                  label={t('hub.guardians.unlinkNumber', { phone: shownPhone(guardian) })}
                  onPress={() => setUnlinking(guardian)}
                />
              }
            />
          ))
        }
      </QueryView>
      {unlinking && (
        <UnlinkSheet
          studentId={studentId}
          guardian={unlinking}
          onClose={() => setUnlinking(undefined)}
        />
      )}
      {isLinking && <LinkSheet studentId={studentId} onClose={() => setIsLinking(false)} />}
    </Section>
  );
}

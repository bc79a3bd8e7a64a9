import { AVATAR_KEYS, toAvatarKey } from '@makerspace/domain/avatars/keys';
import { avatarName } from '@makerspace/domain/avatars/names';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Inline } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useLanguage } from '@/hooks/useLanguage';
import { useChooseAvatar } from '@/hooks/useProjects';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/layout';

interface Props {
  student: StudentBadge;
}

function AvatarSheet({ student, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [chosen, setChosen] = useState(toAvatarKey(student.avatarKey));
  const choose = useChooseAvatar(student.id);

  return (
    <Sheet
      title={t('projects.avatar.title')}
      subtitle={t('projects.avatar.hint')}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={choose.error} />
          <Button
            label={t('projects.avatar.use', { name: avatarName(chosen, language) })}
            loading={choose.isPending}
            onPress={() => choose.mutate(chosen, { onSuccess: onClose })}
          />
        </>
      }
    >
      <Inline
        role="radiogroup"
        aria-label={t('projects.avatar.title')}
        gap="xs"
        style={styles.grid}
      >
        {AVATAR_KEYS.map((key) => (
          <Tappable
            key={key}
            role="radio"
            aria-checked={key === chosen}
            aria-label={avatarName(key, language)}
            onPress={() => setChosen(key)}
            style={[styles.choice, key === chosen && styles.chosen]}
          >
            <Avatar avatarKey={key} size={60} />
          </Tappable>
        ))}
      </Inline>
    </Sheet>
  );
}

/** A row with the child's avatar, which opens the sheet to choose another. */
export function AvatarPicker({ student }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={t('projects.avatar.title')}
        subtitle={t('projects.avatar.current', { name: avatarName(student.avatarKey, language) })}
        leading={<Avatar avatarKey={student.avatarKey} size={48} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AvatarSheet student={student} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'center' },
  choice: { padding: 3, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.pill },
  chosen: { borderColor: colors.primary },
});

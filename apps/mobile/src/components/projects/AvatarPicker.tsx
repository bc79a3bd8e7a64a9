import { AVATAR_KEYS, toAvatarKey } from '@makerspace/domain/avatars/keys';
import { avatarName } from '@makerspace/domain/avatars/names';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Inline } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useAvatarOffer } from '@/hooks/useAvatarOffer';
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
      <Notice icon="card-outline" message={t('projects.avatar.reprint')} />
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

/** Shown to a family until they have opened the chooser for this child, or have declined to. */
export function AvatarOffer({ student }: Props): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isDue, end] = useAvatarOffer(student.id);
  const [isOpen, setIsOpen] = useState(false);
  if (!isDue) return null;
  const name = avatarName(student.avatarKey, language);
  return (
    <Card>
      <Row
        flat
        title={t('projects.avatar.offerTitle', { name })}
        subtitle={`${t('projects.avatar.offer')} ${t('projects.avatar.reprint')}`}
        leading={<Avatar avatarKey={student.avatarKey} size={48} />}
        style={styles.offer}
      />
      <Inline>
        <Button grow label={t('projects.avatar.keep')} variant="outline" onPress={end} />
        <Button grow label={t('projects.avatar.another')} onPress={() => setIsOpen(true)} />
      </Inline>
      {isOpen && <AvatarSheet student={student} onClose={end} />}
    </Card>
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
  offer: { paddingHorizontal: 0, paddingVertical: 0 },
  grid: { justifyContent: 'center' },
  choice: { padding: 3, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.pill },
  chosen: { borderColor: colors.primary },
});

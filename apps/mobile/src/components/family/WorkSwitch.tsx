import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Inline } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';

const KINDS = ['sessions', 'projects'] as const;
export type WorkKind = (typeof KINDS)[number];

interface Props {
  value: WorkKind;
  onChange: (kind: WorkKind) => void;
}

/** Underlined, so that it is not mistaken for the child chips above it. */
export function WorkSwitch({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline role="radiogroup" aria-label={t('family.work.show')} style={styles.switch}>
      {KINDS.map((kind) => (
        <Tappable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          style={[styles.kind, kind === value && styles.chosen]}
        >
          <Text
            variant="strong"
            growth={1.6}
            color={kind === value ? colors.primary : colors.text.secondary}
          >
            {t(`family.work.${kind}`)}
          </Text>
        </Tappable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  switch: { gap: 0 },
  kind: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  chosen: { borderBottomColor: colors.primary },
});

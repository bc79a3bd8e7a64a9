import { STARS } from '@makerspace/domain/feedback/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

/** A shade darker than the brand's amber, for a contrast of 3 on white. */
const GOLD = '#D97706';

const MEANINGS = ['poor', 'fair', 'good', 'veryGood', 'excellent'] as const;

/** `fill` is how much of this star the rating covers, shown to the nearest half. */
function Star({ fill, size }: { fill: number; size: number }): ReactElement {
  if (fill < 0.25) return <Icon name="star-outline" size={size} color={colors.outline} />;
  return <Icon name={fill < 0.75 ? 'star-half' : 'star'} size={size} color={GOLD} />;
}

export function Stars({ value, size = 16 }: { value: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('family.rating.outOf', { stars: value })}
      style={styles.stars}
    >
      {STARS.map((star) => (
        <Star key={star} fill={value - star + 1} size={size} />
      ))}
    </View>
  );
}

export interface StarInputProps {
  /** 0 until one is chosen. */
  value: number;
  onChange: (stars: number) => void;
  error: string | undefined;
}

export function StarInput({ value, onChange, error }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  const label = t('family.rating.stars');
  const chosen = MEANINGS[value - 1];
  return (
    <Field hideLabel label={label} error={error && t('family.rating.required')}>
      <View style={styles.panel}>
        <View role="radiogroup" aria-label={label} style={styles.choices}>
          {STARS.map((star) => (
            <Tappable
              key={star}
              role="radio"
              aria-checked={star === value}
              aria-label={t('family.rating.outOf', { stars: star })}
              onPress={() => onChange(star)}
              style={styles.choice}
            >
              <Star fill={value - star + 1} size={38} />
            </Tappable>
          ))}
        </View>
        <Text variant="label" center color={chosen ? colors.amber.dark : colors.text.secondary}>
          {chosen ? t(`family.rating.meanings.${chosen}`) : label}
        </Text>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', alignSelf: 'flex-start', gap: 2, paddingVertical: 2 },
  panel: { paddingVertical: space.md, borderRadius: radius.card, backgroundColor: colors.card },
  choices: { flexDirection: 'row', justifyContent: 'center' },
  choice: { width: 54, minHeight: 54, alignItems: 'center', justifyContent: 'center' },
});

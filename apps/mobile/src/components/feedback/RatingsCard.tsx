import { type Ratings, STARS } from '@makerspace/domain/feedback/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/layout';

import { Stars } from './Stars';

interface Props {
  title: string;
  ratings: Ratings;
}

/** An average beside the spread that it comes from. Nothing is drawn without ratings. */
export function RatingsCard({ title, ratings }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { average, count, spread } = ratings;
  if (average === null) return null;
  return (
    <Card testID="ratings">
      <Text variant="strong" heading={2}>
        {title}
      </Text>
      <Inline gap="xl">
        <Stack gap="xs">
          <Text variant="display" language="en">
            {average.toFixed(1)}
          </Text>
          <Stars value={average} />
          <Text variant="caption" muted>
            {t('family.review.ratings', { count })}
          </Text>
        </Stack>
        <View style={styles.spread}>
          {STARS.map((stars, index) => (
            <View key={stars} style={styles.line}>
              <Text aria-hidden variant="caption" muted language="en">
                {stars}
              </Text>
              <View style={styles.bar}>
                <ProgressBar
                  tone="amber"
                  value={(spread[index] ?? 0) / count}
                  label={t('family.rating.outOf', { stars })}
                />
              </View>
            </View>
          ))}
        </View>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { flexDirection: 'column-reverse', flexGrow: 1, flexBasis: 130, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { flex: 1 },
});

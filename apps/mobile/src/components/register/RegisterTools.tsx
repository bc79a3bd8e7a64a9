import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StudentSearch } from '@/components/students/StudentSearch';
import { QueueBadge } from '@/components/sync/QueueBadge';
import { IconButton, OnTeal } from '@/components/ui/IconButton';
import { useCramped } from '@/hooks/useCramped';
import { chooseRegisterView, useRegisterView } from '@/store/register-view.store';
import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';

interface Props {
  /** Null while the search box is closed. */
  search: string | null;
  onSearch: (search: string | null) => void;
  onScan?: () => unknown;
}

/** The line above the children. */
export function RegisterTools({ search, onSearch, onScan }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const other = useRegisterView() === 'grid' ? 'rows' : 'grid';
  if (search !== null)
    return (
      <View style={[styles.line, styles.searching]}>
        <View style={styles.fill}>
          <StudentSearch autoFocus selectTextOnFocus value={search} onChange={onSearch} />
        </View>
        <IconButton
          icon="close"
          label={t('attendance.register.clearSearch')}
          onPress={() => onSearch(null)}
        />
      </View>
    );
  return (
    <View style={styles.line}>
      <View style={cramped ? styles.whole : styles.fill}>
        <QueueBadge compact />
      </View>
      <IconButton
        icon={other === 'rows' ? 'list' : 'grid-outline'}
        variant="plain"
        label={t(`attendance.register.${other}`)}
        testID="register-view"
        onPress={() => chooseRegisterView(other)}
      />
      <IconButton
        icon="search"
        variant="plain"
        label={t('common.search')}
        testID="register-search"
        onPress={() => onSearch('')}
      />
      {onScan && (
        <OnTeal value>
          <View>
            <View style={styles.scan} />
            <IconButton
              icon="qr-code-outline"
              label={t('attendance.scan.title')}
              testID="register-scan"
              onPress={onScan}
            />
          </View>
        </OnTeal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  searching: { gap: space.xs, marginBottom: space.sm },
  scan: {
    ...StyleSheet.absoluteFill,
    margin: 2,
    borderRadius: 14,
    backgroundColor: colors.teal[600],
  },
  whole: { width: '100%' },
  fill: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StudentSearch } from '@/components/students/StudentSearch';
import { QueueBadge } from '@/components/sync/QueueBadge';
import { IconButton } from '@/components/ui/IconButton';
import { chooseRegisterView, useRegisterViewStore } from '@/store/register-view.store';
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
  const other = useRegisterViewStore(({ view }) => (view === 'grid' ? 'rows' : 'grid'));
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
      {/* A badge that wrapped would move the children from under a finger. */}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.fill}>
        <QueueBadge />
      </ScrollView>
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
        <IconButton
          icon="qr-code-outline"
          color={colors.primary}
          label={t('attendance.scan.title')}
          testID="register-scan"
          onPress={onScan}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  searching: { gap: space.xs, marginBottom: space.sm },
  fill: { flex: 1 },
});

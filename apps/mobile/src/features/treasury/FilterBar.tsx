import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Toolbar } from '../../ui/layout/Toolbar';
import { SearchField } from '../../ui/SearchField';
import { spacing } from '../../ui/theme';

const MIN_SEARCH_WIDTH = 200;

interface FilterBarProps {
  placeholder: string;
  onSearch: (search: string) => void;
  /** Filter chips. */
  children: ReactNode;
}

/** A search field with filters beside it, or under it if they do not fit. */
export function FilterBar({ placeholder, onSearch, children }: FilterBarProps): ReactNode {
  return (
    <Toolbar>
      <View style={styles.bar}>
        <View style={styles.search}>
          <SearchField placeholder={placeholder} onSearch={onSearch} />
        </View>
        <View style={styles.chips}>{children}</View>
      </View>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  search: { flexGrow: 1, flexBasis: MIN_SEARCH_WIDTH },
  chips: { flexDirection: 'row', gap: spacing.sm, maxWidth: '100%' },
});

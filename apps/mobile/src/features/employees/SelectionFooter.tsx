import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Divider } from 'react-native-paper';
import { AppText } from '../../ui/AppText';
import { Button, type ButtonProps } from '../../ui/Button';
import { spacing } from '../../ui/theme';

interface SelectionFooterProps {
  selectedCount: number;
  hasMatches: boolean;
  action: ButtonProps;
  onSelectAll: () => Promise<void>;
  onClear: () => void;
}

export function SelectionFooter(props: SelectionFooterProps): ReactNode {
  const { selectedCount, hasMatches, action, onSelectAll, onClear } = props;
  const { t } = useTranslation();
  // On a small phone, this footer and the keyboard would leave no room for the search results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <>
      <Divider />
      <View style={styles.selectionBar}>
        <AppText aria-live="polite" variant="secondary" style={styles.count}>
          {t('employees.selection.count', { count: selectedCount })}
        </AppText>
        {selectedCount > 0 && (
          <Button variant="text" label={t('employees.selection.clear')} onPress={onClear} />
        )}
        <Button
          variant="text"
          label={t('employees.selection.selectAll')}
          isDisabled={!hasMatches}
          requiresConnection
          onPress={onSelectAll}
        />
      </View>
      <View style={styles.action}>
        <Button {...action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  selectionBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  count: { flex: 1 },
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

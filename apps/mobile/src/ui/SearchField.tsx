import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { useDebouncedCallback } from 'use-debounce';
import { CORNER_RADIUS, TOUCH_TARGET_SIZE, useAppTheme } from './theme';

const SEARCH_DELAY_MS = 250;

interface SearchFieldProps {
  placeholder?: string;
  initialText?: string;
  onSearch: (search: string) => void;
}

/** Holds the typed text itself, so that a keystroke does not re-render the list beside it. */
export function SearchField({
  placeholder,
  initialText = '',
  onSearch,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [text, setText] = useState(initialText);
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  function handleChangeText(newText: string): void {
    setText(newText);
    scheduleSearch(newText.trim());
  }

  return (
    <Searchbar
      value={text}
      onChangeText={handleChangeText}
      placeholder={placeholder ?? t('common.search')}
      aria-label={placeholder ?? t('common.search')}
      placeholderTextColor={colors.onSurfaceVariant}
      searchAccessibilityLabel={t('common.search')}
      clearAccessibilityLabel={t('common.clear')}
      autoCorrect={false}
      maxLength={100}
      style={[styles.field, { backgroundColor: colors.surfaceVariant }]}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: CORNER_RADIUS, height: TOUCH_TARGET_SIZE },
  input: { minHeight: TOUCH_TARGET_SIZE },
});

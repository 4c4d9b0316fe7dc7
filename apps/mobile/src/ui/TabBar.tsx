import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from './AppText';
import type { Option } from './SegmentedControl';
import { spacing, TOUCH_TARGET_SIZE, useAppTheme } from './theme';

/** Keeps part of the previous tab in view. */
const SELECTED_TAB_OFFSET = 96;

/** VoiceOver has no trait for `tab`. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The parts of one screen, when they are too many for a `SegmentedControl`. It scrolls sideways. */
export function TabBar<Value extends string>({
  options,
  value,
  onChange,
}: TabBarProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<Value, number>());

  function selectTab(tab: Value): void {
    const offset = offsetsRef.current.get(tab) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_TAB_OFFSET) });
    onChange(tab);
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <TouchableRipple
              key={option.value}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onLayout={({ nativeEvent }) =>
                offsetsRef.current.set(option.value, nativeEvent.layout.x)
              }
              onPress={() => selectTab(option.value)}
              style={styles.tab}
            >
              <View style={[styles.label, isSelected && { borderColor: colors.primary }]}>
                <AppText variant="strong" tone={isSelected ? 'info' : 'neutral'}>
                  {option.label}
                </AppText>
              </View>
            </TouchableRipple>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: spacing.sm },
  tabs: { paddingHorizontal: spacing.xs },
  tab: { paddingHorizontal: spacing.md },
  label: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});

import { levels, modules, type AccessLevels } from '@workforce/domain/access';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/layout/Section';
import { spacing, TOUCH_TARGET_SIZE, useAppTheme } from '../../ui/theme';

interface AccessMatrixProps {
  accessLevels: AccessLevels;
  isDisabled: boolean;
  onChange: (accessLevels: AccessLevels) => void;
}

/** A row for each module and a column for each level. */
export function AccessMatrix({ accessLevels, isDisabled, onChange }: AccessMatrixProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Section footnote={t('members.levelsHint')}>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        {levels.map((level) => (
          <AppText key={level} variant="label" maxFontSizeMultiplier={1} style={styles.columnTitle}>
            {t(`members.levels.${level}`)}
          </AppText>
        ))}
      </View>
      {modules.map((module) => (
        <View key={module} role="radiogroup" style={styles.row}>
          <AppText numberOfLines={1} adjustsFontSizeToFit style={styles.moduleName}>
            {t(`members.modules.${module}`)}
          </AppText>
          {levels.map((level) => {
            const isSelected = accessLevels[module] === level;
            return (
              <TouchableRipple
                key={level}
                role="radio"
                aria-label={`${t(`members.modules.${module}`)}: ${t(`members.levels.${level}`)}`}
                aria-checked={isSelected}
                disabled={isDisabled}
                onPress={() => onChange({ ...accessLevels, [module]: level })}
                style={styles.cell}
              >
                <Icon
                  source={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  size={22}
                  color={
                    isSelected && level !== 'none' && !isDisabled ? colors.primary : colors.outline
                  }
                />
              </TouchableRipple>
            );
          })}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  headerRow: { justifyContent: 'flex-end', paddingVertical: spacing.sm },
  columnTitle: { width: TOUCH_TARGET_SIZE, fontSize: 12, textAlign: 'center' },
  moduleName: { flex: 1 },
  cell: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

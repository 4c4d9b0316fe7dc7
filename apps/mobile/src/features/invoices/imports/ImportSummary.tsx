import { groupByCategory, type FileCategory } from '@workforce/domain/invoices/imports/categories';
import type { InvoiceImport } from '@workforce/domain/invoices/imports/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { spacing, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';
import { categoryTones } from './categoryTones';

interface ImportSummaryProps {
  invoiceImport: InvoiceImport;
  selectedCategory: FileCategory | undefined;
  onSelectCategory: (category: FileCategory | undefined) => void;
}

/** Each count is a filter of the list, which a second tap clears. */
export function ImportSummary({
  invoiceImport: { counts, fileCount, files },
  selectedCategory,
  onSelectCategory,
}: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { formatNumber } = useFormatter();

  function renderCount(category: FileCategory, count: number): ReactNode {
    const label = t(`invoiceImports.categories.${category}`);
    const tone = categoryTones[category];
    const isSelected = category === selectedCategory;
    return (
      <TouchableRipple
        key={category}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${label}: ${formatNumber(count)}`}
        onPress={() => onSelectCategory(isSelected ? undefined : category)}
        style={[styles.count, isSelected && { backgroundColor: tones[tone ?? 'info'].background }]}
      >
        <>
          <AppText variant="strong" tone={tone}>
            {formatNumber(count)}
          </AppText>
          <AppText variant="caption" tone={tone}>
            {label}
          </AppText>
        </>
      </TouchableRipple>
    );
  }

  return (
    <Section>
      <View accessible style={styles.headline}>
        <AppText variant="figure">
          {formatNumber(counts.imported + counts.draft + counts.attached)}
        </AppText>
        <AppText tone="neutral">{t('invoiceImports.savedOf', { count: fileCount })}</AppText>
      </View>
      <View style={styles.counts}>
        {groupByCategory(files).map((group) => renderCount(group.category, group.files.length))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  counts: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  // Three columns, or fewer where large text needs the width.
  count: {
    minWidth: '33.3%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
});

import type { LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../../ui/AppText';
import { spacing } from '../../ui/theme';

interface ReferenceLineProps {
  folio: string | undefined;
  date: LocalDate;
  /** The amount. */
  children: ReactNode;
}

/** A row's folio and date, with its amount at the right or, if that does not fit, under them. */
export function ReferenceLine({ folio, date, children }: ReferenceLineProps): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <View style={styles.line}>
      <AppText variant="secondary" style={styles.reference}>
        {[folio, formatDate(date)].filter(Boolean).join(' · ')}
      </AppText>
      <View style={styles.amount}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  reference: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});

import type { LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { AXIS_FONT_SIZE, Y_LABEL_WIDTH } from './Plot';

/** The first, middle and last date. LineChart would cut each label to the width of one day. */
export function DateAxis({ dates }: { dates: LocalDate[] }): ReactNode {
  const { formatDay } = useFormatter();
  const labeledIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];
  return (
    <View style={styles.axis}>
      {dates
        .filter((_, index) => labeledIndexes.includes(index))
        .map((date) => (
          <AppText key={date} variant="caption" style={styles.label}>
            {formatDay(date)}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: Y_LABEL_WIDTH },
  label: { fontSize: AXIS_FONT_SIZE },
});

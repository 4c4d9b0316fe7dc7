import { useNavigation } from '@react-navigation/native';
import { isRollCallOpen } from '@workforce/domain/attendance/day/rollCallRules';
import { getPlantShiftKey, type PlantAttendance } from '@workforce/domain/attendance/day/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { spacing } from '../../../ui/theme';
import { useHasAccess } from '../../companies/companyContext';

interface PlantShiftActionsProps {
  plantShift: PlantAttendance;
  alertCount: number;
  now: Date;
}

export function PlantShiftActions(props: PlantShiftActionsProps): ReactNode {
  const { plantShift, alertCount, now } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ attendance: 'write' });

  if (!isRollCallOpen(plantShift, now)) {
    return <AppText variant="secondary">{t('attendanceDay.rollCall.notOpen')}</AppText>;
  }

  function openAlerts(): void {
    const filter = getPlantShiftKey(plantShift);
    navigation.navigate('AlertSelection', { filter, plantName: plantShift.plantName });
  }

  return (
    <View style={styles.buttons}>
      {alertCount > 0 && (
        <View style={styles.button}>
          <Button
            variant="tonal"
            label={t('attendanceDay.alerts.count', { count: alertCount })}
            isDisabled={!canWrite}
            onPress={openAlerts}
          />
        </View>
      )}
      <View style={styles.button}>
        <Button
          label={t('attendanceDay.rollCall.title')}
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('RollCall', { plantShift })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

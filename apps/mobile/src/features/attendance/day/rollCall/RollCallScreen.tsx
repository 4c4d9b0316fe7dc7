import { suggestRollCallKind } from '@workforce/domain/attendance/day/rollCallRules';
import { getPlantShiftKey } from '@workforce/domain/attendance/day/schemas';
import type { CheckInKind } from '@workforce/domain/attendance/checkInSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { Button } from '../../../../ui/Button';
import { Screen } from '../../../../ui/layout/Screen';
import { Toolbar } from '../../../../ui/layout/Toolbar';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { useAttendanceFormatter } from '../../useAttendanceFormatter';
import { useExplicitSelection } from '../../../../ui/selection/useExplicitSelection';
import { CandidateList } from './CandidateList';
import { useRollCallCandidates } from './queries';

const kinds: CheckInKind[] = ['in', 'out'];

/** The first step of a roll call: who came in, or who left. */
export function RollCallScreen({ route, navigation }: ScreenProps<'RollCall'>): ReactNode {
  const { plantShift } = route.params;
  const { t } = useTranslation();
  const { formatShift } = useAttendanceFormatter();
  const [kind, setKind] = useState(() => suggestRollCallKind(plantShift, new Date()));
  const query = useRollCallCandidates({ ...getPlantShiftKey(plantShift), kind });
  const selection = useExplicitSelection(query.data?.map(({ id }) => id) ?? []);
  const shiftIds = selection.selectedIds;

  function changeKind(newKind: CheckInKind): void {
    if (newKind !== kind) selection.clear();
    setKind(newKind);
  }

  return (
    <Screen
      title={t('attendanceDay.rollCall.title')}
      subtitle={`${formatShift(plantShift)} · ${plantShift.plantName}`}
      footer={
        <Button
          label={
            shiftIds.length > 0
              ? t('attendanceDay.continueWith', { count: shiftIds.length })
              : t(`attendanceDay.rollCall.prompts.${kind}`)
          }
          isDisabled={shiftIds.length === 0}
          onPress={() => navigation.navigate('RollCallForm', { plantShift, kind, shiftIds })}
        />
      }
    >
      <Toolbar>
        <SegmentedControl
          options={kinds.map((value) => ({
            value,
            label: t(`attendanceDay.rollCall.kinds.${value}`),
          }))}
          value={kind}
          onChange={changeKind}
        />
      </Toolbar>
      <CandidateList key={kind} kind={kind} query={query} selection={selection} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ShiftPattern } from '@workforce/domain/attendance/schedules/patternSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../ui/Button';
import { Row } from '../../../../ui/layout/Row';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { Section } from '../../../../ui/layout/Section';
import { Sheet } from '../../../../ui/layout/Sheet';
import { QueryView } from '../../../../ui/query/QueryView';
import { useScheduleFormatter } from '../useScheduleFormatter';
import { PresetSection } from './PresetSection';
import { usePatterns } from './queries';

interface PatternSheetProps {
  selectedId: string | undefined;
  onSelect: (pattern: ShiftPattern) => void;
  onClose: () => void;
}

/** A choice among the company's patterns and the ready-made ones. */
export function PatternSheet({ selectedId, onSelect, onClose }: PatternSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPattern } = useScheduleFormatter();
  const query = usePatterns();

  function selectPattern(pattern: ShiftPattern): void {
    onSelect(pattern);
    onClose();
  }

  function openPatternForm(): void {
    onClose();
    navigation.navigate('ShiftPatternForm', {});
  }

  return (
    <Sheet title={t('schedules.patterns.pattern')} isFullHeight onClose={onClose}>
      <QueryView query={query}>
        {(patterns) => (
          <ScrollContent>
            {patterns.length > 0 && (
              <Section>
                {patterns.map((pattern) => (
                  <Row
                    key={pattern.id}
                    title={pattern.name}
                    subtitle={formatPattern(pattern)}
                    selection={{ role: 'radio', isSelected: pattern.id === selectedId }}
                    onPress={() => selectPattern(pattern)}
                  />
                ))}
              </Section>
            )}
            <PresetSection savedPatterns={patterns} onCreate={selectPattern} />
            <Button
              variant="tonal"
              icon="plus"
              label={t('schedules.patterns.new')}
              onPress={openPatternForm}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Sheet>
  );
}

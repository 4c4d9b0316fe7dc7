import {
  patternPresets,
  type PatternPreset,
  type ShiftPattern,
} from '@workforce/domain/attendance/schedules/patternSchemas';
import { getPresetPattern } from '@workforce/domain/attendance/schedules/presets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../../i18n/useErrorTranslator';
import { useLanguage } from '../../../../i18n/useFormatter';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';
import { useHasAccess } from '../../../companies/companyContext';
import { useScheduleFormatter } from '../useScheduleFormatter';
import { useCreatePresetPattern } from './queries';

interface PresetSectionProps {
  savedPatterns: ShiftPattern[];
  onCreate: (pattern: ShiftPattern) => void;
}

/** The ready-made patterns that the company lacks. A tap saves one, with its templates. */
export function PresetSection({ savedPatterns, onCreate }: PresetSectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const canWrite = useHasAccess({ attendance: 'write' });
  const { translateError } = useErrorTranslator();
  const { formatPattern } = useScheduleFormatter();
  const createPattern = useCreatePresetPattern();
  const unusedPresets = patternPresets
    .map((preset) => ({ preset, pattern: getPresetPattern(preset, language) }))
    .filter(({ pattern }) => !savedPatterns.some(({ name }) => name === pattern.name));
  if (!canWrite || unusedPresets.length === 0) return null;

  function savePreset(preset: PatternPreset): void {
    if (!createPattern.isPending) createPattern.mutate(preset, { onSuccess: onCreate });
  }

  return (
    <>
      {createPattern.error && (
        <Notice tone="critical" message={translateError(createPattern.error)} />
      )}
      <Section
        title={t('schedules.patterns.presets')}
        footnote={t('schedules.patterns.presetsHint')}
      >
        {unusedPresets.map(({ preset, pattern }) => (
          <Row
            key={preset}
            title={pattern.name}
            subtitle={formatPattern(pattern)}
            onPress={() => savePreset(preset)}
          />
        ))}
      </Section>
    </>
  );
}

import type { Language } from '../../language';
import type { ShiftHours } from '../breaks';
import type { PatternPreset, ShiftPattern } from './patternSchemas';

type Names = Record<Language, string>;

interface TemplatePreset extends ShiftHours {
  names: Names;
}

/** LFT arts. 63 and 64: half an hour of rest, which is working time when spent at the plant. */
function createTemplate(
  names: Names,
  start: string,
  end: string,
  breakStart: string,
): TemplatePreset {
  return { names, start, end, breaks: [{ start: breakStart, minutes: 30, isPaid: true }] };
}

const morning = createTemplate({ es: 'Matutino', en: 'Morning' }, '06:00', '14:00', '10:00');
const evening = createTemplate({ es: 'Vespertino', en: 'Evening' }, '14:00', '22:00', '18:00');
const night = createTemplate({ es: 'Nocturno', en: 'Night' }, '22:00', '06:00', '02:00');
const longDay = createTemplate({ es: 'Extendido', en: 'Long day' }, '07:00', '18:00', '13:00');

function createWeek(template: TemplatePreset, workdayCount: number): (TemplatePreset | null)[] {
  return Array.from({ length: 7 }, (_, index) => (index < workdayCount ? template : null));
}

const presets: Record<PatternPreset, { names: Names; days: (TemplatePreset | null)[] }> = {
  weeklyRotation: {
    names: { es: 'Tres turnos, rotación semanal', en: 'Three shifts, weekly rotation' },
    days: [morning, evening, night].flatMap((template) => createWeek(template, 6)),
  },
  continuousRotation: {
    names: { es: 'Tres turnos 24/7 (6×2)', en: 'Three shifts 24/7 (6×2)' },
    days: [morning, morning, evening, evening, night, night, null, null],
  },
  mondayToFriday: {
    names: { es: 'Lunes a viernes', en: 'Monday to Friday' },
    days: createWeek(morning, 5),
  },
  mondayToSaturday: {
    names: { es: 'Lunes a sábado', en: 'Monday to Saturday' },
    days: createWeek(morning, 6),
  },
  fourByThree: { names: { es: '4×3', en: '4×3' }, days: createWeek(longDay, 4) },
};

/** A ready-made pattern that is not saved yet. Its templates' names stand in for their ids. */
export function getPresetPattern(preset: PatternPreset, language: Language): ShiftPattern {
  const { names, days } = presets[preset];
  const templates = [...new Set(days)].filter((template) => template !== null);
  return {
    id: preset,
    name: names[language],
    templateIds: days.map((template) => template?.names[language] ?? null),
    templates: templates.map(({ names: { [language]: name }, ...hours }) => ({
      ...hours,
      id: name,
      name,
    })),
  };
}

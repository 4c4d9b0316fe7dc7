import * as filing from './filing/translations';
import * as kinds from './kindTranslations';
import * as settings from './settings/translations';

export const en = {
  filing: filing.en,
  kinds: kinds.en,
  settings: settings.en,
  title: 'Tax calendar',
  upcoming: 'Obligations',
  fullCalendar: 'Full calendar',
  overdue: 'Overdue obligations',
  seeOverdue_one: 'See 1 overdue obligation',
  seeOverdue_other: 'See all {{count}} overdue',
  noneOverdue: 'Nothing is overdue',
  noneInMonth: 'Nothing falls due this month',
  noneInMonthHint: 'The settings say when the calendar starts and which obligations it has.',
  setIsnDueDay: "Set your state's payroll tax day",
  setIsnDueDayHint: 'Until then it is the 10th, the earliest of any state.',
  weekdayInitials: 'MTWTFSS',
  statuses: { pending: 'Pending', overdue: 'Overdue', filed: 'Filed' },
  dueToday: 'Due today',
  daysLeft_one: '1 day left',
  daysLeft_other: '{{count}} days left',
  daysLate_one: '1 day late',
  daysLate_other: '{{count}} days late',
  noReceipt: 'No receipt',
  fiscalYear: 'Year {{year}}',
  nameWithPeriod: '{{name}}, {{period}}',
  period: 'Period',
  dueDate: 'Due date',
  nominalDate: 'Nominal date',
  extensions: {
    nonBusinessDay:
      'The nominal date is not a business day, so the deadline moves to the next one.',
    friday: 'A payment that falls due on a Friday moves to the next business day.',
    sixthDigit:
      "The sixth digit of the company's RFC adds business days (decree of December 26, 2013, art. 5.1).",
  },
  legalBasis: 'Legal basis',
  errors: {
    ALREADY_FILED: 'Someone has already marked this obligation as filed.',
    FILED_IN_FUTURE: 'That date is in the future.',
    FILED_BEFORE_PERIOD: 'That date is before the period starts.',
    CALENDAR_START_TOO_EARLY: 'Choose a date in {{year}} or later.',
    CALENDAR_START_TOO_LATE: 'Choose {{date}}, when the company was added, or an earlier date.',
  },
};

export const es: typeof en = {
  filing: filing.es,
  kinds: kinds.es,
  settings: settings.es,
  title: 'Calendario fiscal',
  upcoming: 'Obligaciones',
  fullCalendar: 'Calendario completo',
  overdue: 'Obligaciones vencidas',
  seeOverdue_one: 'Ver 1 obligación vencida',
  seeOverdue_other: 'Ver las {{count}} vencidas',
  noneOverdue: 'No hay obligaciones vencidas',
  noneInMonth: 'Nada vence este mes',
  noneInMonthHint: 'En los ajustes eliges cuándo empieza el calendario y qué obligaciones tiene.',
  setIsnDueDay: 'Indica cuándo vence el ISN de tu estado',
  setIsnDueDayHint: 'Por ahora es el día 10, el más temprano del país.',
  weekdayInitials: 'LMMJVSD',
  statuses: { pending: 'Pendiente', overdue: 'Vencida', filed: 'Presentada' },
  dueToday: 'Vence hoy',
  daysLeft_one: 'Falta 1 día',
  daysLeft_other: 'Faltan {{count}} días',
  daysLate_one: 'Hace 1 día',
  daysLate_other: 'Hace {{count}} días',
  noReceipt: 'Sin acuse',
  fiscalYear: 'Ejercicio {{year}}',
  nameWithPeriod: '{{name}}, {{period}}',
  period: 'Periodo',
  dueDate: 'Fecha límite',
  nominalDate: 'Fecha nominal',
  extensions: {
    nonBusinessDay:
      'La fecha nominal es inhábil, así que el plazo se prorroga al siguiente día hábil.',
    friday: 'Un pago que vence en viernes se prorroga al siguiente día hábil.',
    sixthDigit:
      'El sexto dígito del RFC suma días hábiles (decreto del 26 de diciembre de 2013, art. 5.1).',
  },
  legalBasis: 'Fundamento legal',
  errors: {
    ALREADY_FILED: 'Alguien ya marcó esta obligación como presentada.',
    FILED_IN_FUTURE: 'Esa fecha todavía no llega.',
    FILED_BEFORE_PERIOD: 'Esa fecha es anterior al inicio del periodo.',
    CALENDAR_START_TOO_EARLY: 'Elige una fecha de {{year}} en adelante.',
    CALENDAR_START_TOO_LATE:
      'Elige el {{date}}, cuando se agregó la empresa, o una fecha anterior.',
  },
};

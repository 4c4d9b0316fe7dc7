export const en = {
  title: 'Calendar settings',
  state: 'State',
  isnDueDay: 'Day of the month',
  defaultHint: 'Empty means {{value}}.',
  ratesFootnote: 'The rate and the risk premium are in Payroll, under Employer registrations.',
  obligations: "The company's obligations",
  obligationsFootnote:
    'One that you switch off leaves the calendar and the cash forecast. Its filings stay.',
  repse: 'REPSE provider',
  repseHint: 'Adds ICSOE and SISUB.',
  repseStartDate: 'REPSE provider since',
  dates: 'Dates',
  startDate: 'Show what falls due from',
  sixthDigit: "Extend by the RFC's sixth digit",
  sixthDigitHint:
    'Adds 1 to 5 business days to the monthly SAT payment. Not every taxpayer qualifies.',
  addedHolidays: 'Other non-business days',
  addedHolidaysFootnote:
    'Weekends and the days of CFF art. 12 already count. A day that you add moves the deadlines of SAT, IMSS and INFONAVIT alike.',
  addHoliday: 'Add a day',
  removeHoliday: 'Remove {{date}}',
};

export const es: typeof en = {
  title: 'Ajustes del calendario',
  state: 'Estado',
  isnDueDay: 'Día del mes',
  defaultHint: 'En blanco se usa {{value}}.',
  ratesFootnote: 'La tasa y la prima de riesgo están en Nómina, en Registros patronales.',
  obligations: 'Obligaciones de la empresa',
  obligationsFootnote:
    'La que apagues sale del calendario y de la proyección de efectivo. Lo ya presentado se conserva.',
  repse: 'Prestador con REPSE',
  repseHint: 'Agrega ICSOE y SISUB.',
  repseStartDate: 'Con REPSE desde',
  dates: 'Fechas',
  startDate: 'Mostrar lo que vence desde',
  sixthDigit: 'Prórroga por sexto dígito del RFC',
  sixthDigitHint:
    'Suma de 1 a 5 días hábiles al pago mensual al SAT. No aplica a todos los contribuyentes.',
  addedHolidays: 'Otros días inhábiles',
  addedHolidaysFootnote:
    'Ya se cuentan los fines de semana y los días del art. 12 del CFF. El día que agregues recorre por igual los plazos del SAT, el IMSS y el INFONAVIT.',
  addHoliday: 'Agregar un día',
  removeHoliday: 'Quitar {{date}}',
};

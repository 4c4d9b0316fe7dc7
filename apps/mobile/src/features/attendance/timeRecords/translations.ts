export const en = {
  title: 'Time record',
  export: 'Export time record',
  submit: 'Export',
  format: 'Format',
  formats: { pdf: 'To read, print or hand over', csv: 'For Excel or another system' },
  plantScope:
    'The record for a labor inspection, in Spanish. It has everyone who had a shift, a check-in or a project at the plant, former employees too.',
  employeeScope: 'Each day at every plant, with its hours and adjustments. The file is in Spanish.',
  withoutCurp:
    'The file will have no CURP, which an inspection requires. An owner, or someone who can also read Employees or Payroll, exports the complete record.',
  errors: {
    TIME_RECORD_IN_FUTURE: 'The record has only days up to today.',
    TIME_RECORD_EMPTY: 'There is nobody to export on those dates.',
    TIME_RECORD_PDF_TOO_LARGE:
      'With {{employeeCount, number}} employees, a PDF holds at most {{maxDayCount}} days. Choose fewer days, or CSV.',
    TIME_RECORD_TOO_LARGE:
      'With {{employeeCount, number}} employees, a file holds at most {{maxDayCount}} days. Export the dates in parts.',
  },
};

export const es: typeof en = {
  title: 'Registro de jornada',
  export: 'Exportar registro de jornada',
  submit: 'Exportar',
  format: 'Formato',
  formats: { pdf: 'Para leer, imprimir o entregar', csv: 'Para Excel u otro sistema' },
  plantScope:
    'Es el registro para una inspección del trabajo. Incluye a quien tuvo turno, checada o proyecto en la planta, aunque ya haya causado baja.',
  employeeScope: 'Incluye cada día en cualquier planta, con sus horas y ajustes.',
  withoutCurp:
    'El archivo saldrá sin CURP, y una inspección la pide. El registro completo lo exporta un propietario, o quien también pueda consultar Personal o Nómina.',
  errors: {
    TIME_RECORD_IN_FUTURE: 'El registro solo llega hasta hoy.',
    TIME_RECORD_EMPTY: 'No hay a quién exportar en esas fechas.',
    TIME_RECORD_PDF_TOO_LARGE:
      'Con {{employeeCount, number}} personas, un PDF abarca como máximo {{maxDayCount}} días. Elige menos días, o CSV.',
    TIME_RECORD_TOO_LARGE:
      'Con {{employeeCount, number}} personas, un archivo abarca como máximo {{maxDayCount}} días. Exporta el periodo en partes.',
  },
};

export const en = {
  title: 'Time clock',
  plant: 'The clock’s plant',
  noPlant: 'Not chosen',
  choosePlant: 'Choose plant',
  brands: 'ZKTeco, Hikvision or another USB clock',
  instructions:
    'Choose the .dat or .txt file from the clock’s USB drive, or the original records report of iVMS as .csv or .xlsx.',
  footnote:
    'Schedule the shifts first: they tell entries from exits. The dates may overlap an earlier file: nothing is added twice.',
  layouts: {
    zktecoUsb: 'ZKTeco, USB file',
    zktecoPush: 'ZKTeco, server log',
    genericUsb: 'USB clock, text file',
    hikvision: 'Hikvision report',
  },
  hasErrors_one:
    'The file has 1 error, so nothing is imported. Correct it, or export the file again.',
  hasErrors_other:
    'The file has {{count, number}} errors, so nothing is imported. Correct them, or export the file again.',
  newCount_zero: 'No new punches',
  newCount_one: '1 new punch',
  newCount_other: '{{count, number}} new punches',
  employeeCount_one: '1 employee',
  employeeCount_other: '{{count, number}} employees',
  otherNameCount_one: '1 user has another name than the employee with their number. Check below.',
  otherNameCount_other:
    '{{count, number}} users have another name than the employee with their number. Check below.',
  unscheduledCount_one:
    '1 punch has no shift at this plant. Check the plant and the schedule before you import.',
  unscheduledCount_other:
    '{{count, number}} punches have no shift at this plant. Check the plant and the schedule before you import.',
  missingEntryCount_one:
    '1 shift has an exit and no entry. It is an absence until the entry is imported or adjusted.',
  missingEntryCount_other:
    '{{count, number}} shifts have an exit and no entry. They are absences until the entry is imported or adjusted.',
  skipped: {
    title: 'Punches left out',
    duplicate: 'Already imported or repeated',
    unknownUser: 'Of unknown users',
    otherName: 'Of users with another name',
    outsideEmployment: 'Before hire or after termination',
    beforeStartDate: 'Before the first date',
    resetClock: 'From a clock that lost its date',
    future: 'With a future date or time',
  },
  options: {
    title: 'Options',
    startDate: 'Import from',
    direction: 'The clock records',
    dateOrder: 'Dates',
    otherNames: 'If the name differs',
  },
  questions: {
    dateOrder: 'The dates in this file can be read in two ways. Which comes first?',
    direction:
      'Almost every punch is at a shift’s start, or almost every one at its end. What does this clock record?',
  },
  choices: {
    dayFirst: { label: 'Day first', description: '9/10 is October 9' },
    monthFirst: { label: 'Month first', description: '9/10 is September 10' },
    both: { label: 'Entries and exits', description: 'The shift tells which is which' },
    in: { label: 'Only entries', description: 'Exits are on another clock' },
    out: { label: 'Only exits', description: 'Entries are on another clock' },
    include: { label: 'Import', description: 'For the employee who has the number' },
    exclude: { label: 'Leave out', description: 'Until you choose the user’s employee' },
  },
  users: {
    unknownUsers: 'Unknown users',
    otherNameUsers: 'Names that do not match',
    linkedUsers: 'Linked users',
    id: 'ID {{clockUserId}}',
    punchCount_one: '1 punch',
    punchCount_other: '{{count, number}} punches',
    statuses: {
      unknown: 'Left out. Tap to choose the employee.',
      ambiguous: 'Left out: the number exists with and without zeros. Tap to choose the employee.',
      otherName: 'This is the number of {{name}}. Tap to choose the employee.',
      linked: 'Imported for {{name}}',
    },
    question: 'Who is {{name}}?',
    unlink: 'Remove the link',
  },
  updatePreview: 'Update preview',
  confirmTitle: 'Import into {{plantName}}?',
  confirmMessage_one: '1 punch is added to the time record. It cannot be changed or removed.',
  confirmMessage_other:
    '{{count, number}} punches are added to the time record. They cannot be changed or removed.',
  confirm: 'Import',
  submit_one: 'Import 1 punch',
  submit_other: 'Import {{count, number}} punches',
  done_one: '1 punch was imported.',
  done_other: '{{count, number}} punches were imported.',
  history: {
    title: 'Earlier imports',
    newCount_one: '1 new',
    newCount_other: '{{count, number}} new',
    duplicateCount_one: '1 repeated',
    duplicateCount_other: '{{count, number}} repeated',
    skippedCount_one: '1 left out',
    skippedCount_other: '{{count, number}} left out',
  },
  errors: {
    UNKNOWN_CLOCK_LAYOUT:
      'This is not a time clock’s file. It needs one row for each punch, with the person’s ID, the date and the time.',
    PARTLY_CONVERTED_DATES:
      'Excel converted only some dates, and may have swapped their day and month. Import the original file, without opening it in Excel.',
    CLOCK_IMPORT_IN_PROGRESS: 'A time-clock file is being imported. Try again in a minute.',
    CLOCK_OPTION_REQUIRED: 'The records changed since the preview. Choose the file again.',
    UNREADABLE_TIMESTAMP:
      'It needs a date and a time, written as in the other rows, such as 2027-01-31 06:02.',
    UNREADABLE_USER_ID: 'This is not a person’s ID. If Excel changed it, import the original file.',
    PUNCH_WITHOUT_USER: 'This punch has no ID, and is left out.',
  },
};

export const es: typeof en = {
  title: 'Reloj checador',
  plant: 'Planta del reloj',
  noPlant: 'Sin elegir',
  choosePlant: 'Elegir planta',
  brands: 'ZKTeco, Hikvision u otro reloj USB',
  instructions:
    'Elige el archivo .dat o .txt de la memoria USB del reloj, o el informe de registros originales de iVMS en .csv o .xlsx.',
  footnote:
    'Programa primero los turnos: con ellos se distingue la entrada de la salida. Las fechas pueden traslaparse con las de otro archivo: nada se duplica.',
  layouts: {
    zktecoUsb: 'ZKTeco, archivo USB',
    zktecoPush: 'ZKTeco, bitácora del servidor',
    genericUsb: 'Reloj USB, archivo de texto',
    hikvision: 'Informe de Hikvision',
  },
  hasErrors_one:
    'El archivo tiene 1 error y no se importa nada. Corrígelo o exporta el archivo de nuevo.',
  hasErrors_other:
    'El archivo tiene {{count, number}} errores y no se importa nada. Corrígelos o exporta el archivo de nuevo.',
  newCount_zero: 'Sin checadas nuevas',
  newCount_one: '1 checada nueva',
  newCount_other: '{{count, number}} checadas nuevas',
  employeeCount_one: '1 empleado',
  employeeCount_other: '{{count, number}} empleados',
  otherNameCount_one: '1 usuario no se llama como el empleado que tiene su número. Revísalo abajo.',
  otherNameCount_other:
    '{{count, number}} usuarios no se llaman como el empleado que tiene su número. Revísalos abajo.',
  unscheduledCount_one:
    '1 checada no tiene turno en esta planta. Revisa la planta y los turnos antes de importar.',
  unscheduledCount_other:
    '{{count, number}} checadas no tienen turno en esta planta. Revisa la planta y los turnos antes de importar.',
  missingEntryCount_one:
    '1 turno tiene salida sin entrada. Es falta hasta que importes o ajustes la entrada.',
  missingEntryCount_other:
    '{{count, number}} turnos tienen salida sin entrada. Son faltas hasta que importes o ajustes la entrada.',
  skipped: {
    title: 'Checadas que se omiten',
    duplicate: 'Ya importadas o repetidas',
    unknownUser: 'De usuarios desconocidos',
    otherName: 'De usuarios con otro nombre',
    outsideEmployment: 'Antes del ingreso o tras la baja',
    beforeStartDate: 'Antes de la fecha inicial',
    resetClock: 'De un reloj que perdió la fecha',
    future: 'Con fecha u hora futura',
  },
  options: {
    title: 'Opciones',
    startDate: 'Importar desde',
    direction: 'El reloj registra',
    dateOrder: 'Fechas',
    otherNames: 'Si el nombre difiere',
  },
  questions: {
    dateOrder: 'Las fechas de este archivo se pueden leer de dos formas. ¿Qué va primero?',
    direction:
      'Casi todas las checadas son de inicio de turno, o casi todas de fin. ¿Qué registra este reloj?',
  },
  choices: {
    dayFirst: { label: 'Primero el día', description: '9/10 es el 9 de octubre' },
    monthFirst: { label: 'Primero el mes', description: '9/10 es el 10 de septiembre' },
    both: { label: 'Entradas y salidas', description: 'Se distinguen por el turno' },
    in: { label: 'Solo entradas', description: 'La salida se checa en otro reloj' },
    out: { label: 'Solo salidas', description: 'La entrada se checa en otro reloj' },
    include: { label: 'Importar', description: 'Para el empleado que tiene el número' },
    exclude: { label: 'Omitir', description: 'Hasta que elijas al empleado del usuario' },
  },
  users: {
    unknownUsers: 'Usuarios desconocidos',
    otherNameUsers: 'Nombres que no coinciden',
    linkedUsers: 'Usuarios vinculados',
    id: 'ID {{clockUserId}}',
    punchCount_one: '1 checada',
    punchCount_other: '{{count, number}} checadas',
    statuses: {
      unknown: 'Se omite. Toca para elegir al empleado.',
      ambiguous: 'Se omite: el número existe con ceros y sin ellos. Toca para elegir al empleado.',
      otherName: 'Es el número de {{name}}. Toca para elegir al empleado.',
      linked: 'Se importa para {{name}}',
    },
    question: '¿Quién es {{name}}?',
    unlink: 'Quitar el vínculo',
  },
  updatePreview: 'Actualizar vista previa',
  confirmTitle: '¿Importar a {{plantName}}?',
  confirmMessage_one: 'Se agrega 1 checada al registro de jornada. No se puede cambiar ni borrar.',
  confirmMessage_other:
    'Se agregan {{count, number}} checadas al registro de jornada. No se pueden cambiar ni borrar.',
  confirm: 'Importar',
  submit_one: 'Importar 1 checada',
  submit_other: 'Importar {{count, number}} checadas',
  done_one: 'Se importó 1 checada.',
  done_other: 'Se importaron {{count, number}} checadas.',
  history: {
    title: 'Importaciones anteriores',
    newCount_one: '1 nueva',
    newCount_other: '{{count, number}} nuevas',
    duplicateCount_one: '1 repetida',
    duplicateCount_other: '{{count, number}} repetidas',
    skippedCount_one: '1 omitida',
    skippedCount_other: '{{count, number}} omitidas',
  },
  errors: {
    UNKNOWN_CLOCK_LAYOUT:
      'No es un archivo de reloj checador. Debe tener una fila por checada, con el ID de la persona, la fecha y la hora.',
    PARTLY_CONVERTED_DATES:
      'Excel convirtió solo algunas fechas y pudo invertir el día y el mes. Importa el archivo original, sin abrirlo en Excel.',
    CLOCK_IMPORT_IN_PROGRESS:
      'Se está importando un archivo del reloj checador. Intenta de nuevo en un minuto.',
    CLOCK_OPTION_REQUIRED:
      'Los registros cambiaron desde la vista previa. Elige el archivo de nuevo.',
    UNREADABLE_TIMESTAMP:
      'Debe tener fecha y hora, escritas como en las demás filas; por ejemplo, 2027-01-31 06:02.',
    UNREADABLE_USER_ID:
      'No es el ID de una persona. Si Excel lo cambió, importa el archivo original.',
    PUNCH_WITHOUT_USER: 'Esta checada no tiene ID y se omite.',
  },
};

export const en = {
  profile: {
    title: 'IMSS affiliation',
    familyClinic: 'Clinic (UMF)',
    familyClinicHint: 'Without one, a hire is filed with 000.',
    postalCode: 'Postal code',
    postalCodeHint: 'Of their home. Without one, the SUA file has 00000.',
    workerType: 'Worker type',
    byContract: 'By the contract',
    byContractHint: 'Temporary urban with a fixed-term contract, and otherwise permanent',
    workerTypes: {
      permanent: 'Permanent',
      temporaryUrban: 'Temporary, urban',
      temporaryConstruction: 'Temporary, construction',
      temporaryRural: 'Temporary, rural',
    },
    workSchedule: 'Week and day',
    workScheduleHint:
      'It is reduced only if just the days or hours worked are paid. It changes the files, and not the payslip.',
    workSchedules: { full: 'Full', reducedWeek: 'Reduced week', reducedDay: 'Reduced day' },
  },
  variableWage: {
    entered: 'Entered variable part',
    enter: 'Enter the variable part',
    bimester: 'Bimester',
    dailyAmount: 'Daily amount',
    hint: "It replaces the previous bimester's average, for this bimester only. For a new hire, enter what you expect them to earn a day in bonuses and commissions.",
    removeTitle: 'Remove the entered amount?',
    removeMessage: "The previous bimester's average will apply.",
  },
  suspension: {
    title: 'Suspension notice',
    add: 'Record a suspension notice',
    date: 'No withholding from',
    hint: 'To resume the credit later, edit the employee and enter the new start date.',
    removeTitle: 'Remove the suspension?',
    removeMessage: 'The credit will be withheld as if it had not been suspended.',
  },
};

export const es: typeof en = {
  profile: {
    title: 'Afiliación al IMSS',
    familyClinic: 'Clínica (UMF)',
    familyClinicHint: 'Sin ella, el alta se presenta con 000.',
    postalCode: 'Código postal',
    postalCodeHint: 'De su domicilio. Sin él, el archivo del SUA lleva 00000.',
    workerType: 'Tipo de trabajador',
    byContract: 'Según contrato',
    byContractHint: 'Eventual urbano si es por tiempo determinado; si no, permanente',
    workerTypes: {
      permanent: 'Permanente',
      temporaryUrban: 'Eventual urbano',
      temporaryConstruction: 'Eventual de la construcción',
      temporaryRural: 'Eventual del campo',
    },
    workSchedule: 'Semana y jornada',
    workScheduleHint:
      'Es reducida solo si se pagan nada más los días u horas trabajados. Cambia los archivos, no el recibo.',
    workSchedules: {
      full: 'Completa',
      reducedWeek: 'Semana reducida',
      reducedDay: 'Jornada reducida',
    },
  },
  variableWage: {
    entered: 'Parte variable capturada',
    enter: 'Capturar la parte variable',
    bimester: 'Bimestre',
    dailyAmount: 'Importe diario',
    hint: 'Reemplaza el promedio del bimestre anterior, solo en este bimestre. Para un nuevo ingreso, captura lo que esperas que gane al día en bonos y comisiones.',
    removeTitle: '¿Quitar el importe capturado?',
    removeMessage: 'Se usará el promedio del bimestre anterior.',
  },
  suspension: {
    title: 'Aviso de suspensión',
    add: 'Registrar aviso de suspensión',
    date: 'Sin descuento desde',
    hint: 'Para reanudar el crédito, edita al empleado y captura la nueva fecha de inicio.',
    removeTitle: '¿Quitar la suspensión?',
    removeMessage: 'El crédito se descontará como si no se hubiera suspendido.',
  },
};

import { MAX_NET_CHANGE_PERCENT } from '@workforce/domain/payroll/review/rules';

export const en = {
  title: 'Needs a look',
  loading: 'Checking the payslips…',
  unavailable: 'The list of what needs a look could not be loaded.',
  empty: 'Nothing needs a look.',
  stillOpen: 'Still needs a look:',
  issues: {
    belowMinimumWage: 'Below the minimum wage',
    unpaidDays: 'Days in no period',
    underageOvertime: 'Overtime under 18',
    excessHours: 'Hours over the legal limit',
    unresolvedAbsence: 'Unresolved absences',
    unapprovedOvertime: 'Unapproved overtime',
    unreviewedCheckIn: 'Flagged check-ins',
    netChange: `Net moved over ${MAX_NET_CHANGE_PERCENT}%`,
    shortfall: 'Deductions not covered',
    adjustment: 'Earlier-period adjustment',
    entered: 'Entered values',
    invalidClabe: 'Missing or wrong CLABE',
    invalidNss: 'Missing or wrong NSS',
    missingRates: 'No risk premium or state tax',
  },
  hints: {
    belowMinimumWage: 'Correct the wage and calculate again to approve.',
    unpaidDays:
      "No period of the employee's pay group covers these days. Create one for them, or change the employee's group.",
    underageOvertime:
      'By their CURP, these employees are under 18 and may not work overtime (LFT art. 178).',
    excessHours:
      'A day or a week passes the legal maximum (LFT art. 68). The hours are paid all the same.',
    unresolvedAbsence: 'These days are deducted as absences. If one is corrected, calculate again.',
    unapprovedOvertime: 'This time is not paid until it is approved. Then calculate again.',
    unreviewedCheckIn:
      'Until its review, a check-in with a fake location does not count, and the others do.',
    netChange: "Compared with the employee's previous ordinary payslip.",
    shortfall: 'The pay or a legal cap did not allow all of the deductions.',
    adjustment:
      'Something changed after an earlier period was approved, and this one settles the difference.',
    entered: 'Someone entered these values in place of the calculated ones.',
    invalidClabe: 'Without a valid CLABE, the employee is left out of the bank file.',
    invalidNss: 'Without a valid NSS, the employee is left out of the IMSS files.',
  },
  askSupervisor: 'Ask a supervisor to decide them in Attendance.',
  netChange: '{{net}}, was {{previousNet}}',
  resolvedTitle: 'Nobody is left on this list',
  resolvedMessage: 'If a correction changed an amount, calculate the period again.',
};

export const es: typeof en = {
  title: 'Por revisar',
  loading: 'Revisando los recibos…',
  unavailable: 'No se pudo cargar la lista de pendientes por revisar.',
  empty: 'No hay nada por revisar.',
  stillOpen: 'Aún por revisar:',
  issues: {
    belowMinimumWage: 'Salario bajo el mínimo',
    unpaidDays: 'Días sin periodo',
    underageOvertime: 'Horas extra de menores',
    excessHours: 'Horas sobre el límite legal',
    unresolvedAbsence: 'Faltas sin resolver',
    unapprovedOvertime: 'Horas extra sin aprobar',
    unreviewedCheckIn: 'Checadas dudosas',
    netChange: `Neto varió más de ${MAX_NET_CHANGE_PERCENT}%`,
    shortfall: 'Deducciones sin cubrir',
    adjustment: 'Ajuste de otro periodo',
    entered: 'Valores capturados',
    invalidClabe: 'CLABE faltante o errónea',
    invalidNss: 'NSS faltante o erróneo',
    missingRates: 'Sin prima de riesgo ni ISN',
  },
  hints: {
    belowMinimumWage: 'Corrige el salario y vuelve a calcular para aprobar.',
    unpaidDays:
      'Ningún periodo de su grupo de pago cubre estos días. Crea uno para ellos o cambia a la persona de grupo.',
    underageOvertime:
      'Según su CURP son menores de 18 años y no pueden trabajar horas extra (LFT art. 178).',
    excessHours:
      'Un día o una semana rebasa el máximo legal (LFT art. 68). Las horas se pagan de todos modos.',
    unresolvedAbsence:
      'Estos días se descuentan como faltas. Si se corrige alguno, vuelve a calcular.',
    unapprovedOvertime: 'Este tiempo no se paga hasta que se apruebe. Después vuelve a calcular.',
    unreviewedCheckIn:
      'Hasta que se revise, una checada con ubicación simulada no cuenta y las demás sí.',
    netChange: 'Comparado con su recibo ordinario anterior.',
    shortfall: 'El pago o un tope legal no alcanzó para todas las deducciones.',
    adjustment:
      'Algo cambió después de aprobar un periodo anterior y en este se salda la diferencia.',
    entered: 'Alguien capturó estos valores en lugar de los calculados.',
    invalidClabe: 'Sin una CLABE válida, la persona queda fuera del archivo del banco.',
    invalidNss: 'Sin un NSS válido, la persona queda fuera de los archivos del IMSS.',
  },
  askSupervisor: 'Pide a quien supervisa que lo resuelva en Asistencia.',
  netChange: '{{net}}, antes {{previousNet}}',
  resolvedTitle: 'Ya no queda nadie en esta lista',
  resolvedMessage: 'Si una corrección cambió un importe, vuelve a calcular el periodo.',
};

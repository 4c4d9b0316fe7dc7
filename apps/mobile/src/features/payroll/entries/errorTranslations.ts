export const en = {
  INVALID_ENTRY_PERCENT: 'Enter a percentage up to 100, such as 15 or 1.5.',
  AMBIGUOUS_PERCENT_CELL:
    'Write 15 for 15%. For less than 1%, format the cell as Text and write 0.5%.',
  CONFLICTS_WITH_AMOUNT: 'Give this or the amount, not both.',
  INSTALLMENT_EXCEEDS_TOTAL: 'Cannot be more than the total.',
  NOT_FOR_CONCEPT: 'Does not apply to this concept and frequency. Leave it empty.',
  ENTRY_END_BEFORE_START: 'The last day cannot be before the first.',
  DEBT_EXCEEDS_MONTHLY_WAGE:
    '{{employeeName}} would owe {{debt}}. The law allows at most one month’s wage, {{limit}}.',
  EMPLOYEE_HAS_LEFT:
    '{{employeeName}} left on {{date}}, and no open period would include this. After their settlement, prepare supplementary pay first.',
  STARTS_IN_FINAL_PERIOD:
    'The payroll of {{employeeName}} is already approved for this date. Start on {{date}} or later, and add the earlier periods as a separate amount.',
  ENDS_IN_FINAL_PERIOD: 'Payroll is approved through {{date}}, and those periods no longer change.',
  ENTRY_ALREADY_PAID: 'Approved payslips already have {{paidAmount}} of this, which cannot change.',
  ENTRY_IS_CALCULATED: 'Payroll created this from a calculation, so it cannot be edited.',
  ENTRY_NOT_STARTED: 'No approved period includes it yet. Delete it instead.',
};

export const es: typeof en = {
  INVALID_ENTRY_PERCENT: 'Escribe un porcentaje hasta 100, como 15 o 1.5.',
  AMBIGUOUS_PERCENT_CELL:
    'Escribe 15 para 15%. Si es menos de 1%, dale formato de Texto a la celda y escribe 0.5%.',
  CONFLICTS_WITH_AMOUNT: 'Indica esto o el importe, no ambos.',
  INSTALLMENT_EXCEEDS_TOTAL: 'No puede ser mayor que el total.',
  NOT_FOR_CONCEPT: 'No aplica a este concepto y frecuencia. Déjalo vacío.',
  ENTRY_END_BEFORE_START: 'El último día no puede ser anterior al primero.',
  DEBT_EXCEEDS_MONTHLY_WAGE:
    '{{employeeName}} debería {{debt}}. La ley permite como máximo un mes de salario, {{limit}}.',
  EMPLOYEE_HAS_LEFT:
    '{{employeeName}} causó baja el {{date}} y ningún periodo abierto lo incluiría. Después de su finiquito, prepara primero un pago complementario.',
  STARTS_IN_FINAL_PERIOD:
    'La nómina de {{employeeName}} ya está aprobada en esta fecha. Empieza el {{date}} o después, y agrega lo anterior como un importe aparte.',
  ENDS_IN_FINAL_PERIOD: 'La nómina está aprobada hasta el {{date}} y esos periodos ya no cambian.',
  ENTRY_ALREADY_PAID: 'Ya hay {{paidAmount}} de esto en recibos aprobados, y no se puede cambiar.',
  ENTRY_IS_CALCULATED: 'La nómina lo generó a partir de un cálculo y no se puede editar.',
  ENTRY_NOT_STARTED: 'Todavía no está en ningún periodo aprobado. Mejor elimínalo.',
};

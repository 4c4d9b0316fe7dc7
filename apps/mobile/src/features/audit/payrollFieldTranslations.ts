export const en = {
  attendanceCutoffDate: 'Attendance cutoff',
  createdDate: 'Created',
  employerCostTotal: 'Employer cost',
  otherDeductionsTotal: 'Other deductions',
  cutoffLeadDays: 'Days from cutoff to period end',
  frequency: 'Frequency',
  payGroupId: 'Pay group',
  paymentDelayDays: 'Days from period end to payment',
  reopenReason: 'Reason for reopening',
  suaRecordLength: 'Length of a SUA employee record',
  untaxedConcepts: 'Earnings without state tax',
  waivesAdjustment: 'Adjustment left out',
};

export const es: typeof en = {
  attendanceCutoffDate: 'Corte de asistencia',
  createdDate: 'Creado',
  employerCostTotal: 'Costo patronal',
  otherDeductionsTotal: 'Otras deducciones',
  cutoffLeadDays: 'Días del corte al fin del periodo',
  frequency: 'Periodicidad',
  payGroupId: 'Grupo de pago',
  paymentDelayDays: 'Días del fin del periodo al pago',
  reopenReason: 'Motivo de la reapertura',
  suaRecordLength: 'Longitud del registro de trabajador del SUA',
  untaxedConcepts: 'Percepciones sin ISN',
  waivesAdjustment: 'Ajuste omitido',
};

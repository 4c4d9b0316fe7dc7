export const en = {
  attendanceCutoffDate: 'Attendance cutoff',
  employerCostTotal: 'Employer cost',
  otherDeductionsTotal: 'Other deductions',
  cutoffLeadDays: 'Days from cutoff to period end',
  frequency: 'Frequency',
  payGroupId: 'Pay group',
  paymentDelayDays: 'Days from period end to payment',
  reopenReason: 'Reason for reopening',
  waivesAdjustment: 'Adjustment left out',
};

export const es: typeof en = {
  attendanceCutoffDate: 'Corte de asistencia',
  employerCostTotal: 'Costo patronal',
  otherDeductionsTotal: 'Otras deducciones',
  cutoffLeadDays: 'Días del corte al fin del periodo',
  frequency: 'Periodicidad',
  payGroupId: 'Grupo de pago',
  paymentDelayDays: 'Días del fin del periodo al pago',
  reopenReason: 'Motivo de la reapertura',
  waivesAdjustment: 'Ajuste omitido',
};

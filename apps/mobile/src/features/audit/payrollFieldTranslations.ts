export const en = {
  attendanceCutoffDate: 'Attendance cutoff',
  employerCostTotal: 'Employer cost',
  otherDeductionsTotal: 'Other deductions',
  reopenReason: 'Reason for reopening',
  waivesAdjustment: 'Adjustment left out',
};

export const es: typeof en = {
  attendanceCutoffDate: 'Corte de asistencia',
  employerCostTotal: 'Costo patronal',
  otherDeductionsTotal: 'Otras deducciones',
  reopenReason: 'Motivo de la reapertura',
  waivesAdjustment: 'Ajuste omitido',
};

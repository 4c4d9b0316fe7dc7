export const en = {
  calculating: 'Payslips calculated: {{doneCount, number}} of {{totalCount, number}}',
  saving: 'Saving the payslips…',
};

export const es: typeof en = {
  calculating: 'Recibos calculados: {{doneCount, number}} de {{totalCount, number}}',
  saving: 'Guardando los recibos…',
};

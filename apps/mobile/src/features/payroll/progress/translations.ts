export const en = {
  calculating: 'Calculating {{doneCount, number}} of {{totalCount, number}} payslips',
  saving: 'Saving {{totalCount, number}} payslips',
};

export const es: typeof en = {
  calculating: 'Calculando {{doneCount, number}} de {{totalCount, number}} recibos',
  saving: 'Guardando {{totalCount, number}} recibos',
};

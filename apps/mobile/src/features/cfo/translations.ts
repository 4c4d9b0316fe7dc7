export const en = {
  chart: {
    summary:
      'Daily balance, {{dates}}. From {{first}} to {{last}}. Lowest {{lowest}}, highest {{highest}}.',
    units: { one: '{{value}}', thousand: '{{value}}K', million: '{{value}}M' },
  },
};

export const es: typeof en = {
  chart: {
    summary:
      'Saldo diario, {{dates}}. De {{first}} a {{last}}. Mínimo {{lowest}}, máximo {{highest}}.',
    units: { one: '{{value}}', thousand: '{{value}} mil', million: '{{value}} M' },
  },
};

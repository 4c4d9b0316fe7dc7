export const en = { title: 'Reconciliation' };

export const es: typeof en = { title: 'Conciliación' };

export const en = { title: 'Audit log' };

export const es: typeof en = { title: 'Bitácora' };

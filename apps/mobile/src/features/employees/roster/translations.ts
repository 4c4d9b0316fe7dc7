export const en = { title: 'Import and export' };

export const es: typeof en = { title: 'Importar y exportar' };

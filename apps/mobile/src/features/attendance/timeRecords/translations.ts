export const en = { export: 'Export time record' };

export const es: typeof en = { export: 'Exportar registro de jornada' };

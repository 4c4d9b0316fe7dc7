interface State {
  name: string;
  /** The day of the next month on which the payroll tax (ISN) is due. Null where it is unverified. */
  isnDueDay: number | null;
  /** The rate of 2026, without surcharges. Sinaloa's is its highest bracket. */
  isnPercent: string;
}

/** By ISO 3166-2 code, in the order of their names. */
export const states = {
  AGU: { name: 'Aguascalientes', isnDueDay: 17, isnPercent: '2.5' },
  BCN: { name: 'Baja California', isnDueDay: 25, isnPercent: '4.25' },
  BCS: { name: 'Baja California Sur', isnDueDay: 15, isnPercent: '3' },
  CAM: { name: 'Campeche', isnDueDay: 20, isnPercent: '3' },
  CHP: { name: 'Chiapas', isnDueDay: null, isnPercent: '3' },
  CHH: { name: 'Chihuahua', isnDueDay: null, isnPercent: '4' },
  CMX: { name: 'Ciudad de México', isnDueDay: 17, isnPercent: '4' },
  COA: { name: 'Coahuila', isnDueDay: 17, isnPercent: '3' },
  COL: { name: 'Colima', isnDueDay: null, isnPercent: '3' },
  DUR: { name: 'Durango', isnDueDay: 17, isnPercent: '3' },
  MEX: { name: 'Estado de México', isnDueDay: 10, isnPercent: '3' },
  GUA: { name: 'Guanajuato', isnDueDay: 22, isnPercent: '3' },
  GRO: { name: 'Guerrero', isnDueDay: null, isnPercent: '3' },
  HID: { name: 'Hidalgo', isnDueDay: null, isnPercent: '3' },
  JAL: { name: 'Jalisco', isnDueDay: 12, isnPercent: '3' },
  MIC: { name: 'Michoacán', isnDueDay: 17, isnPercent: '3' },
  MOR: { name: 'Morelos', isnDueDay: 17, isnPercent: '3' },
  NAY: { name: 'Nayarit', isnDueDay: 10, isnPercent: '3' },
  NLE: { name: 'Nuevo León', isnDueDay: 17, isnPercent: '3' },
  OAX: { name: 'Oaxaca', isnDueDay: null, isnPercent: '3' },
  PUE: { name: 'Puebla', isnDueDay: 17, isnPercent: '3' },
  QUE: { name: 'Querétaro', isnDueDay: 22, isnPercent: '3' },
  ROO: { name: 'Quintana Roo', isnDueDay: null, isnPercent: '4' },
  SLP: { name: 'San Luis Potosí', isnDueDay: 17, isnPercent: '3' },
  SIN: { name: 'Sinaloa', isnDueDay: 17, isnPercent: '3' },
  SON: { name: 'Sonora', isnDueDay: 20, isnPercent: '3' },
  TAB: { name: 'Tabasco', isnDueDay: 20, isnPercent: '3.5' },
  TAM: { name: 'Tamaulipas', isnDueDay: 15, isnPercent: '3' },
  TLA: { name: 'Tlaxcala', isnDueDay: null, isnPercent: '3' },
  VER: { name: 'Veracruz', isnDueDay: 17, isnPercent: '3' },
  YUC: { name: 'Yucatán', isnDueDay: 10, isnPercent: '3.75' },
  ZAC: { name: 'Zacatecas', isnDueDay: 17, isnPercent: '3.5' },
} satisfies Record<string, State>;

export type StateCode = keyof typeof states;
export const stateCodes = Object.keys(states) as StateCode[];

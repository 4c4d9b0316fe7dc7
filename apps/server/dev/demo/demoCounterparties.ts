export interface DemoCounterparty {
  direction: 'issued' | 'received';
  counterpartyName: string;
  counterpartyRfc: string;
  description: string;
  /** For the largest demo company. */
  typicalSubtotal: number;
  /** Days from issue to payment. Above 30, its invoices become overdue. */
  paymentDayCount: number;
  paymentMethod: 'PUE' | 'PPD';
  currency: 'MXN' | 'USD';
  withheldVatRate?: string;
}

const customer = { direction: 'issued', paymentMethod: 'PPD', currency: 'MXN' } as const;
const supplier = { ...customer, direction: 'received' } as const;

/** Fictitious. Each has one invoice a month. */
export const demoCounterparties: DemoCounterparty[] = [
  {
    ...customer,
    counterpartyName: 'Motores Cumbres',
    counterpartyRfc: 'MCU050214AB1',
    description: 'Pedido mensual',
    typicalSubtotal: 780_000,
    paymentDayCount: 32,
  },
  {
    ...customer,
    counterpartyName: 'Transmisiones La Huasteca',
    counterpartyRfc: 'THU110630LK4',
    description: 'Programa de producción',
    typicalSubtotal: 460_000,
    paymentDayCount: 48,
  },
  {
    ...customer,
    counterpartyName: 'Remolques del Altiplano',
    counterpartyRfc: 'RAL160905PT7',
    description: 'Orden de compra',
    typicalSubtotal: 210_000,
    paymentDayCount: 75,
  },
  {
    ...customer,
    counterpartyName: 'Carrocerías El Fraile',
    counterpartyRfc: 'CFR090119ND2',
    description: 'Orden de compra',
    typicalSubtotal: 48_000,
    paymentDayCount: 150,
  },
  {
    ...customer,
    counterpartyName: 'Río Bravo Axles de México',
    counterpartyRfc: 'RBA130422QW8',
    description: 'Programa de exportación',
    typicalSubtotal: 9500,
    paymentDayCount: 35,
    currency: 'USD',
  },
  {
    ...supplier,
    counterpartyName: 'Láminas y Perfiles Mitras',
    counterpartyRfc: 'LPM020808HJ3',
    description: 'Lámina rolada en frío',
    typicalSubtotal: 340_000,
    paymentDayCount: 38,
  },
  {
    ...supplier,
    counterpartyName: 'Fletes Cerro Prieto',
    counterpartyRfc: 'FCP121107RS9',
    description: 'Fletes',
    typicalSubtotal: 64_000,
    paymentDayCount: 44,
    withheldVatRate: '0.04',
  },
  {
    ...supplier,
    counterpartyName: 'Naves Industriales Anáhuac',
    counterpartyRfc: 'NIA070315TE6',
    description: 'Renta de nave',
    typicalSubtotal: 120_000,
    paymentDayCount: 3,
    paymentMethod: 'PUE',
  },
  {
    ...supplier,
    counterpartyName: 'Comedores La Silla',
    counterpartyRfc: 'CSI150521UV5',
    description: 'Servicio de comedor',
    typicalSubtotal: 42_000,
    paymentDayCount: 25,
  },
  {
    ...supplier,
    counterpartyName: 'Asesoría Integral Obispado',
    counterpartyRfc: 'AIO210203XZ0',
    description: 'Consultoría',
    typicalSubtotal: 18_000,
    paymentDayCount: 100,
  },
];

export const en = {
  paying_accounts: {
    name: 'Paying accounts',
    singular: 'a paying account',
    plural: 'paying accounts',
  },
  payment_lines: {
    name: 'Payments to employees',
    singular: 'a payment to an employee',
    plural: 'payments to employees',
  },
  dispersal_files: { name: 'Bank files', singular: 'a bank file', plural: 'bank files' },
};

export const es: typeof en = {
  paying_accounts: {
    name: 'Cuentas pagadoras',
    singular: 'una cuenta pagadora',
    plural: 'cuentas pagadoras',
  },
  payment_lines: {
    name: 'Pagos al personal',
    singular: 'un pago al personal',
    plural: 'pagos al personal',
  },
  dispersal_files: {
    name: 'Archivos de dispersión',
    singular: 'un archivo de dispersión',
    plural: 'archivos de dispersión',
  },
};

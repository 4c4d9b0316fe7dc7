export const en = {
  title: 'Paying accounts',
  emptyTitle: 'No account in pesos',
  emptyMessage: 'Payroll is paid from a bank account that someone adds in Treasury.',
  add: 'Add a bank account',
  role: 'Use in payroll',
  roles: { default: 'Default account', ownBank: 'Its own bank only', none: 'Not for payroll' },
  roleDescriptions: {
    default: 'Pays everyone whose bank has no paying account, and those without a CLABE.',
    ownBank: 'Pays the employees whose CLABE is at this bank.',
    none: 'Pays nobody.',
  },
  customerNumber: 'Issuer or customer number',
  customerNumbers: { banorte: 'Issuer number (emisora)', banamex: 'Customer number' },
  customerNumberHint: 'It is in your payroll contract with the bank.',
  numberMissing: 'The bank file needs your issuer or customer number.',
  enterNumber: 'Enter it',
  noLayout:
    "There are bank files for BBVA, Banorte, Santander and Banamex. From this account, pay each employee in the bank's portal.",
  ownBankOnly: "Santander's file pays only Santander accounts.",
};

export const es: typeof en = {
  title: 'Cuentas pagadoras',
  emptyTitle: 'No hay cuentas en pesos',
  emptyMessage: 'La nómina se paga desde una cuenta bancaria que se agrega en Tesorería.',
  add: 'Agregar cuenta bancaria',
  role: 'Uso en la nómina',
  roles: { default: 'Cuenta principal', ownBank: 'Solo su mismo banco', none: 'No paga nómina' },
  roleDescriptions: {
    default: 'Paga a quien no tiene cuenta pagadora en su banco, y a quien no tiene CLABE.',
    ownBank: 'Paga al personal cuya CLABE es de este banco.',
    none: 'No paga a nadie.',
  },
  customerNumber: 'Número de emisora o cliente',
  customerNumbers: { banorte: 'Número de emisora', banamex: 'Número de cliente' },
  customerNumberHint: 'Viene en tu contrato de nómina con el banco.',
  numberMissing: 'El archivo necesita tu número de emisora o cliente.',
  enterNumber: 'Capturarlo',
  noLayout:
    'Hay archivos para BBVA, Banorte, Santander y Banamex. Desde esta cuenta, paga a cada persona en el portal del banco.',
  ownBankOnly: 'El archivo de Santander solo paga cuentas de Santander.',
};

import type { CfdiPaidDocument, CfdiPayment } from '@workforce/domain/invoices/cfdi/types';
import type { Element } from '@xmldom/xmldom';
import {
  findDecimal,
  findText,
  getDecimal,
  getText,
  listChildren,
  listComplements,
} from './elements';

/** Pagos 2.0 and 1.0. */
const NAMESPACE_NAMES = ['Pagos20', 'Pagos'];

function readPaidDocument(element: Element): CfdiPaidDocument {
  return {
    uuid: getText(element, 'IdDocumento').toUpperCase(),
    currency: getText(element, 'MonedaDR').toUpperCase(),
    equivalence: findDecimal(element, 'EquivalenciaDR') ?? findDecimal(element, 'TipoCambioDR'),
    installmentNumber: findDecimal(element, 'NumParcialidad'),
    previousBalance: findDecimal(element, 'ImpSaldoAnt'),
    paidAmount: findDecimal(element, 'ImpPagado'),
    remainingBalance: findDecimal(element, 'ImpSaldoInsoluto'),
  };
}

function readPayment(element: Element): CfdiPayment {
  return {
    dateTime: getText(element, 'FechaPago'),
    paymentForm: findText(element, 'FormaDePagoP'),
    currency: getText(element, 'MonedaP').toUpperCase(),
    exchangeRate: findDecimal(element, 'TipoCambioP'),
    amount: getDecimal(element, 'Monto'),
    documents: listChildren(element, 'DoctoRelacionado').map(readPaidDocument),
  };
}

export function readPayments(root: Element): CfdiPayment[] {
  return NAMESPACE_NAMES.flatMap((namespaceName) => listComplements(root, namespaceName, 'Pagos'))
    .flatMap((complement) => listChildren(complement, 'Pago'))
    .map(readPayment);
}

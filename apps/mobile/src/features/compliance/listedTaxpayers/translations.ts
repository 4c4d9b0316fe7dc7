export const en = {
  title: '69-B list',
  notices: {
    presumed:
      '{{supplierName}} is on SAT’s 69-B list as presumed to invoice operations that did not exist. Ask your accountant before you pay or deduct.',
    definitive:
      '{{supplierName}} is on SAT’s definitive 69-B list. Its invoices have no tax effect: they cannot be deducted, and their VAT cannot be credited.',
  },
  statuses: { presumed: 'Presumed', definitive: 'Definitive' },
  supplierCount_one: '1 supplier is listed',
  supplierCount_other: '{{count}} suppliers are listed',
  noneListedOn: 'No supplier on the list of {{date}}',
  noList: {
    title: 'No list uploaded',
    message:
      'Your suppliers have not been checked. Upload SAT’s list of taxpayers who invoice operations that did not exist.',
  },
  noneListed: {
    title: 'No supplier is listed',
    message: 'Each new supplier is checked against this list too.',
  },
  listDate: 'Date of the list',
  outdated: 'This list is more than {{dayCount}} days old. SAT may have a newer one.',
  download: 'Download from SAT',
  downloadHint:
    'It is “Listado completo” under article 69-B in SAT’s open data. One upload serves all your companies.',
  upload: 'Upload list',
  uploaded_one: 'The list of {{date}} is saved.',
  uploaded_other: 'The list of {{date}} is saved in {{count}} companies.',
  replaceTitle: 'Replace the list with a shorter one?',
  replace: 'Replace',
  suppliers: 'Your suppliers on the list',
  publishedOn: 'Published {{date}}',
  invoiced: 'Invoiced',
  open: 'Open',
  noInvoices: 'This supplier has no invoices.',
  errors: {
    NOT_TAXPAYER_LIST:
      'This is not SAT’s 69-B list, or its first row has lost the date. Download it again.',
    PARTIAL_TAXPAYER_LIST:
      'This file has only one status. Upload “Listado completo”, which has them all.',
    UNKNOWN_TAXPAYER_STATUS: 'Row {{row}} has no known status. Download the list again.',
    OLDER_TAXPAYER_LIST:
      'This list is of {{date}}. You already have a newer one, of {{savedDate}}.',
    SHORTER_TAXPAYER_LIST:
      'This file has {{rowCount, number}} taxpayers and your list has {{savedRowCount, number}}, so it may be incomplete. The missing ones would no longer be flagged.',
  },
};

export const es: typeof en = {
  title: 'Lista 69-B',
  notices: {
    presumed:
      '{{supplierName}} aparece en la lista 69-B del SAT como presunto emisor de operaciones inexistentes. Consulta a tu contador antes de pagar o deducir.',
    definitive:
      '{{supplierName}} aparece como definitivo en la lista 69-B del SAT. Sus facturas no tienen efectos fiscales: no son deducibles ni su IVA es acreditable.',
  },
  statuses: { presumed: 'Presunto', definitive: 'Definitivo' },
  supplierCount_one: '1 proveedor en la lista',
  supplierCount_other: '{{count}} proveedores en la lista',
  noneListedOn: 'Ningún proveedor en la lista del {{date}}',
  noList: {
    title: 'Falta subir la lista',
    message:
      'Tus proveedores no se han revisado. Sube la lista del SAT de contribuyentes que facturan operaciones inexistentes (EFOS).',
  },
  noneListed: {
    title: 'Ningún proveedor en la lista',
    message: 'Cada proveedor nuevo también se revisa contra esta lista.',
  },
  listDate: 'Actualizada al',
  outdated:
    'Esta lista tiene más de {{dayCount}} días. Puede que el SAT ya tenga una más reciente.',
  download: 'Descargar del SAT',
  downloadHint:
    'Es el “Listado completo” del artículo 69-B en los datos abiertos del SAT. Basta subirlo una vez para todas tus empresas.',
  upload: 'Subir lista',
  uploaded_one: 'Se guardó la lista del {{date}}.',
  uploaded_other: 'Se guardó la lista del {{date}} en {{count}} empresas.',
  replaceTitle: '¿Reemplazar la lista por una más corta?',
  replace: 'Reemplazar',
  suppliers: 'Tus proveedores en la lista',
  publishedOn: 'Publicado el {{date}}',
  invoiced: 'Facturado',
  open: 'Por pagar',
  noInvoices: 'Este proveedor no tiene facturas.',
  errors: {
    NOT_TAXPAYER_LIST:
      'No es la lista 69-B del SAT o su primera fila perdió la fecha. Descárgala de nuevo.',
    PARTIAL_TAXPAYER_LIST:
      'Este archivo tiene una sola situación. Sube el “Listado completo”, que las incluye todas.',
    UNKNOWN_TAXPAYER_STATUS:
      'La fila {{row}} no tiene una situación conocida. Descarga la lista de nuevo.',
    OLDER_TAXPAYER_LIST:
      'Esta lista es del {{date}}. Ya tienes una más reciente, del {{savedDate}}.',
    SHORTER_TAXPAYER_LIST:
      'Este archivo tiene {{rowCount, number}} contribuyentes y tu lista tiene {{savedRowCount, number}}; puede estar incompleto. Los que faltan dejarían de señalarse.',
  },
};

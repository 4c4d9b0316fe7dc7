import { CfdiFieldError } from '@workforce/domain/invoices/cfdi/errors';
import type { Element } from '@xmldom/xmldom';

/** The longest attribute that is read, `Descripcion`. */
const MAX_ATTRIBUTE_LENGTH = 1000;
const DECIMAL_PATTERN = /^(\d{1,18}(\.\d{0,18})?|\.\d{1,18})$/;

export const SAT_NAMESPACE_PREFIX = 'http://www.sat.gob.mx/';

/** `namespace` defaults to that of `parent`. Prefixes are never compared. */
export function listChildren(
  parent: Element,
  localName: string,
  namespace = parent.namespaceURI,
): Element[] {
  const children: Element[] = [];
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (node.localName === localName && node.namespaceURI === namespace) {
      children.push(node as Element);
    }
  }
  return children;
}

/** `path` is local names in the namespace of `root`, such as `Impuestos/Traslados/Traslado`. */
export function selectElements(root: Element, path: string): Element[] {
  let elements = [root];
  for (const localName of path.split('/')) {
    elements = elements.flatMap((parent) => listChildren(parent, localName));
  }
  return elements;
}

/** `namespaceName` follows `SAT_NAMESPACE_PREFIX`. CFDI 3.3 allows several `Complemento` elements. */
export function listComplements(root: Element, namespaceName: string, name: string): Element[] {
  return listChildren(root, 'Complemento').flatMap((complement) =>
    listChildren(complement, name, SAT_NAMESPACE_PREFIX + namespaceName),
  );
}

/** With whitespace collapsed, as in SAT's schema. A control character counts as whitespace. */
export function findText(element: Element | undefined, name: string): string | null {
  const text = element?.getAttribute(name)?.slice(0, MAX_ATTRIBUTE_LENGTH);
  return text?.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim() || null;
}

export function findDecimal(element: Element | undefined, name: string): string | null {
  const text = findText(element, name);
  if (text === null || DECIMAL_PATTERN.test(text)) return text;
  throw new CfdiFieldError(name, `must be a non-negative decimal, not ${text}`);
}

function requireValue(value: string | null, name: string): string {
  if (value === null) throw new CfdiFieldError(name, 'is required');
  return value;
}

export function getText(element: Element | undefined, name: string): string {
  return requireValue(findText(element, name), name);
}

export function getDecimal(element: Element, name: string): string {
  return requireValue(findDecimal(element, name), name);
}

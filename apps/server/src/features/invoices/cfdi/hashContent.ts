import { hash } from 'node:crypto';
import type { Cfdi } from '@workforce/domain/invoices/cfdi/types';

/** The same for a draft and its stamped version. */
export function hashContent(cfdi: Cfdi): string {
  return hash('sha256', JSON.stringify({ ...cfdi, uuid: null }), 'base64url');
}

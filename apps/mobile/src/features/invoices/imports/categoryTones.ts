import type { FileCategory } from '@workforce/domain/invoices/imports/categories';
import type { Tone } from '../../../ui/theme';

export const categoryTones: Partial<Record<FileCategory, Tone>> = {
  rejected: 'critical',
  warning: 'warning',
};

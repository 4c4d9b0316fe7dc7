import { z } from 'zod';
import { BusinessRuleError, SizeLimitError, ValidationError } from '../../errors';

export const exportNames = ['register', 'payslips'] as const;
export type ExportName = (typeof exportNames)[number];

/** A larger period is exported in parts of this size, in the order of the employees' names. */
const MAX_EXPORT_LINE_COUNT = 10_000;

/** `part` counts from 1. A period that fits in one file needs none. */
export const exportQuerySchema = z.object({ part: z.coerce.number().int().min(1).optional() });
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export interface ExportPart {
  number: number;
  partCount: number;
  /** The number of lines in the earlier parts. */
  offset: number;
  lineCount: number;
}

export function listExportParts(lineCount: number): ExportPart[] {
  const partCount = Math.ceil(lineCount / MAX_EXPORT_LINE_COUNT);
  return Array.from({ length: partCount }, (_, index) => {
    const offset = index * MAX_EXPORT_LINE_COUNT;
    const partLineCount = Math.min(MAX_EXPORT_LINE_COUNT, lineCount - offset);
    return { number: index + 1, partCount, offset, lineCount: partLineCount };
  });
}

export function getExportPart(lineCount: number, { part: partNumber }: ExportQuery): ExportPart {
  const parts = listExportParts(lineCount);
  const partCount = parts.length;
  if (partCount === 0)
    throw new BusinessRuleError('PERIOD_IS_EMPTY', 'the period has no calculated line');
  if (partNumber === undefined && partCount > 1) {
    const detail = `lineCount ${lineCount} exceeds ${MAX_EXPORT_LINE_COUNT}; set part to a number from 1 to ${partCount}`;
    throw new SizeLimitError('PAYROLL_EXPORT_TOO_LARGE', detail, { partCount });
  }

  const part = parts[(partNumber ?? 1) - 1];
  if (part) return part;
  const detail = `${partNumber} exceeds partCount ${partCount}`;
  throw new ValidationError({
    part: { code: 'TOO_BIG', detail, parameters: { maximum: partCount } },
  });
}

import {
  spreadsheetMimeTypes,
  type SpreadsheetFormat,
} from '@workforce/domain/spreadsheets/schemas';
import type { FastifyReply } from 'fastify';

/** Marks the response as a download named `baseName`. The route returns the content. */
export function setSpreadsheetHeaders(
  reply: Pick<FastifyReply, 'headers'>,
  baseName: string,
  format: SpreadsheetFormat,
): void {
  reply.headers({
    'content-type': spreadsheetMimeTypes[format],
    'content-disposition': `attachment; filename="${baseName}.${format}"`,
  });
}

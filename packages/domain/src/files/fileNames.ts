import { z } from 'zod';
import { fileExtensions, type FileExtension } from './schemas';

/** At two bytes a character, a name then stays under the 255 bytes that file systems allow. */
const MAX_TITLE_LENGTH = 100;

/** `title` is free text. Anything other than Spanish letters, digits and hyphens is replaced. */
export function formatFileName(title: string, extension: FileExtension): string {
  const stem = title.replace(/[^\wáéíóúüñ-]+/gi, '_').slice(0, MAX_TITLE_LENGTH);
  return `${stem}.${extension}`;
}

export function getFileExtension(fileKey: string): FileExtension {
  return z.enum(fileExtensions).parse(fileKey.split('.').pop());
}

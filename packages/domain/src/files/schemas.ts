import { z } from 'zod';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** The only file types that the store holds. */
export const fileExtensions = ['pdf', 'xml', 'jpg', 'png'] as const;
export type FileExtension = (typeof fileExtensions)[number];

export const mimeTypesByExtension: Record<FileExtension, string> = {
  pdf: 'application/pdf',
  xml: 'application/xml',
  jpg: 'image/jpeg',
  png: 'image/png',
};

export const signedUrlSchema = z.object({
  /** Relative to the server's address. It needs no access token. */
  url: z.string(),
  expiresAt: z.string(),
});
export type SignedUrl = z.infer<typeof signedUrlSchema>;

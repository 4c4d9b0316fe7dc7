import { z } from 'zod';

/** The body that `readUploadedFile` builds. */
export const uploadSchema = z.object({
  file: z.instanceof(Buffer, { error: 'must be a multipart file' }).meta({ format: 'binary' }),
});

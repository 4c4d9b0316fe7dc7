import type { Candidate } from '@workforce/domain/recruitment/schemas';

/** `Soldador · Planta Apodaca`. Undefined when the candidate has neither. */
export function formatPlacement({ position, plantName }: Candidate): string | undefined {
  return [position, plantName].filter(Boolean).join(' · ') || undefined;
}

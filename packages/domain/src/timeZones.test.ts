import { IANAZone } from 'luxon';
import { expect, it, vi } from 'vitest';
import { getLocalTime, mexicanTimeZones } from './calendar';

vi.resetModules();
vi.spyOn(IANAZone, 'isValidZone').mockReturnValueOnce(false);
const { resolveTimeZone } = await import('./timeZones');

it('replaces a zone that an outdated phone does not know', () => {
  expect(resolveTimeZone('America/Ciudad_Juarez')).toBe('America/Denver');
});

it.each(mexicanTimeZones)('keeps the winter and summer time of %s', (timeZone) => {
  for (const instant of [new Date('2027-01-15T12:00Z'), new Date('2027-07-15T12:00Z')]) {
    expect(getLocalTime(instant, resolveTimeZone(timeZone))).toBe(getLocalTime(instant, timeZone));
  }
});

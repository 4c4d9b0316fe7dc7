import { createI18n } from './createI18n';

it('groups the digits of a Spanish number as Mexico does', () => {
  const text = createI18n('es').t('attendance.errors.TOO_MANY_SHIFTS', {
    replace: { maximum: 12_000 },
  });

  expect(text).toContain('12,000');
});

import { dateSchema } from '@workforce/domain/calendar';
import { ProblemError, type ErrorDescription } from '@workforce/domain/errors';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../api/client';
import { translationFileNames } from './resources';
import { useFormatter } from './useFormatter';

const AMOUNT_PATTERN = /^-?\d+\.\d\d$/;

interface ErrorTranslator {
  /** Finds `code` under `errors` in any translation file, and interpolates its parameters. */
  translateCode(description: Pick<ErrorDescription, 'code' | 'parameters'>): string;
  translateError(error: unknown): string;
}

export function useErrorTranslator(): ErrorTranslator {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();

  /** An error that has amounts names their currency in the parameter `currency`. */
  function formatParameter(value: string | number, currency?: string): string | number {
    if (typeof value === 'number') return value;
    if (dateSchema.safeParse(value).success) return formatDate(value);
    return currency && AMOUNT_PATTERN.test(value) ? formatMoney(value, currency) : value;
  }

  function translateCode({
    code,
    parameters,
  }: Pick<ErrorDescription, 'code' | 'parameters'>): string {
    const keys = translationFileNames.map((name) => `${name}.errors.${code}`);
    const values = Object.entries(parameters ?? {}).map(([name, value]) => [
      name,
      formatParameter(value, parameters?.currency?.toString()),
    ]);
    return t(keys, {
      replace: Object.fromEntries(values),
      defaultValue: t('common.errors.UNKNOWN'),
    });
  }

  function translateError(error: unknown): string {
    if (error instanceof ProblemError) {
      const [firstFieldError] = Object.values(error.problem.errors ?? {});
      return translateCode(firstFieldError ?? error.problem);
    }
    return translateCode({ code: error instanceof NetworkError ? 'NETWORK' : 'UNKNOWN' });
  }

  return { translateCode, translateError };
}

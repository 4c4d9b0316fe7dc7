import { satisfiesAccessRule } from '@workforce/domain/access';
import type { Company } from '@workforce/domain/companies/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme';
import { useOpenInCompany } from '../../companies/useOpenInCompany';
import { formatRate } from './formatRate';
import { useRateQuote } from './queries';

/** The rate of the USD view, or why there is none. It opens the rate table. */
export function RateLink({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation();
  const openInCompany = useOpenInCompany();
  const { formatDateTime } = useFormatter();
  const { id: companyId, timeZone } = company;
  const canWrite = satisfiesAccessRule(company, { cfo: 'write' });
  const { data: quote, isLoading } = useRateQuote(companyId);

  function getCaption(): string {
    if (quote) return t('cfo.asOf.date', { date: formatDateTime(quote.asOf, timeZone) });
    if (quote === null) return t(canWrite ? 'cfo.rates.setHint' : 'cfo.rates.askHint');
    return t(isLoading ? 'common.loading' : 'cfo.rates.unavailable');
  }

  return (
    <Pressable
      role="button"
      onPress={() => openInCompany(companyId, 'Rates', undefined)}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <AppText variant="label" tone="info" style={styles.text}>
        {quote ? t('cfo.rates.quote', { rate: formatRate(quote.usdMxn) }) : t('cfo.rates.title')}
      </AppText>
      <AppText variant="caption" style={styles.text}>
        {getCaption()}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  text: { textAlign: 'right' },
});

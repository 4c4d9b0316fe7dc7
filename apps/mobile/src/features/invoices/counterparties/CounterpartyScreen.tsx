import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { PersonSummary } from '../../../ui/PersonSummary';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData } from '../../../ui/query/QueryView';
import { InvoiceRow } from '../InvoiceRow';
import { NoInvoices } from '../list/NoInvoices';
import { useInvoices } from '../queries';
import { useCounterparties } from './queries';

/** A customer's or supplier's terms and invoices. */
export function CounterpartyScreen({ route, navigation }: ScreenProps<'Counterparty'>): ReactNode {
  const { direction, counterpartyKey } = route.params;
  const { t } = useTranslation();
  const counterparty = getVisibleData(useCounterparties({ direction, key: counterpartyKey }))?.[0];

  return (
    <Screen title={t(`invoices.counterparties.${direction}.singular`)}>
      <PagedList
        query={useInvoices({ direction, counterpartyKey })}
        header={
          counterparty && (
            <>
              <PersonSummary name={counterparty.name}>
                <AppText variant="secondary" selectable>
                  {counterparty.rfc}
                </AppText>
              </PersonSummary>
              <Section>
                <Row
                  title={t('invoices.counterparties.terms')}
                  value={t('invoices.counterparties.termDays', {
                    count: counterparty.paymentTermDays,
                  })}
                  onPress={() =>
                    navigation.navigate('CounterpartyForm', { direction, counterparty })
                  }
                />
              </Section>
            </>
          )
        }
        getGroup={() => ({ key: '', title: t('common.sections.Invoices') })}
        emptyState={<NoInvoices direction={direction} />}
        renderRow={(invoice) => (
          <InvoiceRow
            invoice={invoice}
            onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
          />
        )}
      />
    </Screen>
  );
}

import { obligationRules } from '@workforce/domain/compliance/calendar/obligationRules';
import type { Obligation } from '@workforce/domain/compliance/calendar/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AmountGroup } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { UploadButton } from '../../files/UploadButton';
import { FilingSection } from './filing/FilingSection';
import { UndoFilingButton } from './filing/UndoFilingButton';
import { ObligationStatusLine } from './ObligationStatusLine';
import { useObligation } from './queries';
import { useObligationDescriber } from './useObligationDescriber';

function DueDateSection({ obligation }: { obligation: Obligation }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekdayDate } = useFormatter();
  const { period } = useObligationDescriber()(obligation);
  const { dueDate, nominalDate, extensionReason } = obligation;
  return (
    <Section
      footnote={extensionReason ? t(`taxCalendar.extensions.${extensionReason}`) : undefined}
    >
      <AmountGroup>
        <AppText variant="secondary">{t('taxCalendar.dueDate')}</AppText>
        <AppText variant="figure">{formatDate(dueDate)}</AppText>
        <ObligationStatusLine obligation={obligation} />
      </AmountGroup>
      <Row title={t('taxCalendar.period')} value={period} />
      {extensionReason && (
        <Row title={t('taxCalendar.nominalDate')} value={formatWeekdayDate(nominalDate)} />
      )}
    </Section>
  );
}

export function ObligationScreen({ route, navigation }: ScreenProps<'Obligation'>): ReactNode {
  const { kind } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ invoices: 'write' });
  const query = useObligation(route.params);
  const obligation = getVisibleData(query);

  function renderFooter(): ReactNode {
    if (!obligation || obligation.filing?.fileKey) return null;
    return obligation.filing ? (
      <UploadButton
        record={{ ...obligation.filing, entity: 'taxFilings' }}
        title={t('taxCalendar.filing.receipt')}
        missingFileLabel={t('taxCalendar.filing.attachReceipt')}
        isDisabled={!canWrite}
      />
    ) : (
      <Button
        label={t('taxCalendar.filing.markFiled')}
        isDisabled={!canWrite}
        onPress={() => navigation.navigate('FilingForm', { obligation })}
      />
    );
  }

  return (
    <Screen
      title={t(`taxCalendar.kinds.${kind}.name`)}
      footer={renderFooter()}
      actions={
        obligation?.filing && (
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            isDisabled={!canWrite}
            onPress={() => navigation.navigate('FilingForm', { obligation })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(data) => (
          <ScrollContent onRefresh={query.refetch}>
            <DueDateSection obligation={data} />
            {data.filing && <FilingSection filing={data.filing} />}
            <Section title={t('taxCalendar.legalBasis')}>
              <Row
                title={t(`taxCalendar.kinds.${kind}.description`)}
                subtitle={obligationRules[kind].legalBasis}
              />
            </Section>
            {data.filing && <UndoFilingButton obligation={data} filing={data.filing} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

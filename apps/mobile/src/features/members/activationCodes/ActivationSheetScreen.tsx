import {
  MAX_SHEET_SLIP_COUNT,
  newActivationSheetSchema,
} from '@workforce/domain/members/activationCodeSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { FormError } from '../../../ui/form/FormError';
import { useSubmit } from '../../../ui/form/useSubmit';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { EmployeesField } from '../../employees/EmployeesField';
import { IssuedSheet } from './IssuedSheet';
import { useIssueActivationSheet } from './queries';

export function ActivationSheetScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const issueSheet = useIssueActivationSheet();
  const form = useZodForm(newActivationSheetSchema, { employeeIds: [] });
  const submitForm = useSubmit(form, issueSheet.mutateAsync);
  if (issueSheet.data) return <IssuedSheet pdf={issueSheet.data} />;

  const maximum = formatNumber(MAX_SHEET_SLIP_COUNT);
  return (
    <Screen
      title={t('members.activationCodes.sheet.title')}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t('members.activationCodes.sheet.create')}
            requiresConnection
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <Section footnote={t('members.activationCodes.sheet.limit', { maximum })}>
          <EmployeesField
            form={form}
            name="employeeIds"
            label={t('members.activationCodes.sheet.employees')}
            isUnlinkedOnly
          />
        </Section>
        <Section>
          <Row
            icon="content-cut"
            title={t('members.activationCodes.sheet.slips')}
            subtitle={t('members.activationCodes.sheet.slipsHint')}
          />
          <Row
            icon="timer-outline"
            title={t('members.activationCodes.sheet.lifetime')}
            subtitle={t('members.activationCodes.sheet.lifetimeHint')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

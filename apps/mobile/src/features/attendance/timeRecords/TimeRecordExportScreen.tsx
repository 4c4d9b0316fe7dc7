import { useNavigation } from '@react-navigation/native';
import {
  canExportCurp,
  timeRecordExportSchema,
  timeRecordFormats,
  type TimeRecordExport,
} from '@workforce/domain/attendance/timeRecords/schemas';
import { getMonth, getMonthStart } from '@workforce/domain/compliance/months';
import { formatFileName } from '@workforce/domain/files/fileNames';
import { mimeTypesByExtension } from '@workforce/domain/files/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import type { ScreenProps } from '../../../navigation/screenParams';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { RecordField } from '../../../ui/form/RecordField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useSession } from '../../auth/session/sessionContext';
import { useCompany } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { PlantSheet } from '../../projects/plants/PlantSheet';
import { useExportTimeRecord } from './queries';

export function TimeRecordExportScreen({ route }: ScreenProps<'TimeRecordExport'>): ReactNode {
  const { plant, employee, startDate, endDate } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localFiles } = useDevice();
  const { serverUrl } = useSession();
  const company = useCompany();
  const today = useToday();
  const exportTimeRecord = useExportTimeRecord();
  const form = useZodForm(timeRecordExportSchema, {
    ...(employee ? { employeeId: employee.id } : { plantId: plant?.id }),
    startDate: startDate ?? getMonthStart(getMonth(today)),
    endDate: endDate && endDate < today ? endDate : today,
    format: 'pdf',
  });

  async function submitExport(request: TimeRecordExport): Promise<void> {
    const file = await exportTimeRecord(request);
    if (request.format === 'pdf') return navigation.navigate('TimeRecordPdf', { request, file });
    await localFiles.shareRemoteFile({
      url: serverUrl + file.signedUrl.url,
      name: formatFileName(file.title, 'csv'),
      mimeType: mimeTypesByExtension.csv,
    });
  }

  return (
    <FormScreen
      title={t('timeRecords.title')}
      form={form}
      submitLabel={t('timeRecords.submit')}
      onSubmit={submitExport}
    >
      {!canExportCurp(company, employee?.id) && (
        <Notice tone="warning" message={t('timeRecords.withoutCurp')} />
      )}
      <Section>
        {employee ? (
          <Row title={employee.name} />
        ) : (
          <RecordField
            form={form}
            name="plantId"
            label={t('projects.plants.plant')}
            Sheet={PlantSheet}
            initialName={plant?.name}
          />
        )}
        {(['startDate', 'endDate'] as const).map((name) => (
          <DateField
            key={name}
            form={form}
            name={name}
            label={t(`attendance.schedule.${name}`)}
            maximumDate={today}
          />
        ))}
      </Section>
      <ChoiceField
        form={form}
        name="format"
        label={t('timeRecords.format')}
        hint={t(employee ? 'timeRecords.employeeScope' : 'timeRecords.plantScope')}
        options={timeRecordFormats.map((value) => ({
          value,
          label: value.toUpperCase(),
          description: t(`timeRecords.formats.${value}`),
        }))}
      />
    </FormScreen>
  );
}

import { formatPhone, phoneSchema } from '@workforce/domain/phones';
import { candidateFieldsSchema, type CandidateFields } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../device/hooks';
import type { ScreenProps } from '../../navigation/screenParams';
import { DateField } from '../../ui/form/DateField';
import { FormScreen } from '../../ui/form/FormScreen';
import { getChangedFields } from '../../ui/form/getChangedFields';
import { RecordField } from '../../ui/form/RecordField';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/useZodForm';
import { Row } from '../../ui/layout/Row';
import { Section } from '../../ui/layout/Section';
import { useFeedback } from '../../ui/feedback/feedbackContext';
import { useHasAccess } from '../companies/companyContext';
import { PlantSheet } from '../projects/plants/PlantSheet';
import { PhoneMatchSection } from './conversion/PhoneMatchSection';
import { useCreateCandidate, useUpdateCandidate } from './queries';

export function CandidateFormScreen({ route }: ScreenProps<'CandidateForm'>): ReactNode {
  const { candidate, plant } = route.params;
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const canWrite = useHasAccess({ recruit: 'write' });
  const newCandidateId = useNewRecordId();
  const id = candidate?.id ?? newCandidateId;
  const createCandidate = useCreateCandidate();
  const updateCandidate = useUpdateCandidate();
  const form = useZodForm(
    candidateFieldsSchema,
    candidate
      ? { ...candidate, phone: formatPhone(candidate.phone) }
      : { name: '', phone: '', position: null, plantId: plant?.id ?? null, expectedArrival: null },
  );
  const [phoneText, expectedArrival] = useWatch({
    control: form.control,
    name: ['phone', 'expectedArrival'],
  });
  const phone = phoneSchema.safeParse(phoneText).data;

  async function saveCandidate(fields: CandidateFields): Promise<void> {
    if (candidate) {
      await updateCandidate.mutateAsync({ id, ...getChangedFields(candidate, fields) });
    } else {
      await createCandidate.mutateAsync({ id, ...fields });
      // The new card may be in a column that is scrolled out of view.
      showMessage(t('recruitment.added', { name: fields.name }));
    }
  }

  return (
    <FormScreen
      title={t(candidate ? 'recruitment.edit' : 'recruitment.new')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={saveCandidate}
    >
      <Section>
        <TextField
          form={form}
          name="name"
          kind="name"
          label={t('recruitment.fields.name')}
          hint={t('recruitment.nameHint')}
        />
        <TextField form={form} name="phone" kind="phone" label={t('recruitment.fields.phone')} />
      </Section>
      {phone && <PhoneMatchSection phone={phone} candidateId={id} />}
      <Section title={t('recruitment.optionalFields')}>
        <TextField
          form={form}
          name="position"
          isNullable
          label={t('recruitment.fields.position')}
        />
        <RecordField
          form={form}
          name="plantId"
          label={t('projects.plants.plant')}
          Sheet={PlantSheet}
          initialName={candidate?.plantName ?? plant?.name}
          nullLabel={t('recruitment.notSet')}
        />
        <DateField
          form={form}
          name="expectedArrival"
          label={t('recruitment.fields.expectedArrival')}
        />
        {expectedArrival && (
          <Row
            title={t('recruitment.clearDate')}
            tone="info"
            onPress={() => form.setValue('expectedArrival', null, { shouldDirty: true })}
          />
        )}
      </Section>
    </FormScreen>
  );
}

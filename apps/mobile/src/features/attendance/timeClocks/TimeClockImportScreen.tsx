import type { ClockUser } from '@workforce/domain/attendance/timeClocks/schemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { Button, type Action } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { useCompany, useHasAccess } from '../../companies/companyContext';
import { PickedFileStatus } from '../../employees/roster/PickedFileStatus';
import { PlantSheet } from '../../projects/plants/PlantSheet';
import { useOnlyPlant } from '../../projects/plants/queries';
import { ClockFilePreview } from './ClockFilePreview';
import { ClockImportHistory } from './ClockImportHistory';
import { ClockUserSections } from './ClockUserSections';
import { useUploadClockFile, type ClockUpload } from './queries';

function CompanyImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { showMessage, requestConfirmation } = useFeedback();
  const canWrite = useHasAccess({ attendance: 'write' });
  const onlyPlant = useOnlyPlant();
  const preview = useUploadClockFile({ dryRun: true });
  const save = useUploadClockFile({ dryRun: false });
  const [selectedPlant, setSelectedPlant] = useState<Plant | null>(null);
  const [isChoosingPlant, setIsChoosingPlant] = useState(false);
  // Saved since the preview. A preview uploads the file again, so one follows many links.
  const [changedLinks, setChangedLinks] = useState(new Map<string, ClockUser['employee']>());
  const plant = selectedPlant ?? onlyPlant;
  const { variables: upload, data: report } = preview;

  function previewFile(nextUpload: ClockUpload): void {
    setChangedLinks(new Map());
    preview.mutate(nextUpload);
  }

  async function pickFile(plantId: string): Promise<void> {
    // ZKTeco's `.dat` has no MIME type, so any filter would hide it.
    const file = await files.pickFile(['*/*']);
    if (file) previewFile({ file, plantId });
  }

  async function importFile(previewedUpload: ClockUpload, count: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('timeClocks.confirmTitle', { plantName: plant?.name }),
      message: t('timeClocks.confirmMessage', { count }),
      confirmLabel: t('timeClocks.confirm'),
    });
    if (!isConfirmed) return;

    const { newCount } = await save.mutateAsync(previewedUpload);
    showMessage(t('timeClocks.done', { count: newCount }));
    preview.reset();
  }

  function getAction(): Action {
    if (!plant)
      return { label: t('timeClocks.choosePlant'), onPress: () => setIsChoosingPlant(true) };
    if (!upload) return { label: t('roster.pickFile'), onPress: () => pickFile(plant.id) };
    if (changedLinks.size > 0) {
      return { label: t('timeClocks.updatePreview'), onPress: () => previewFile(upload) };
    }
    if (!report?.newCount || report.errorCount > 0 || report.requiredOption) {
      return { label: t('roster.pickOtherFile'), onPress: () => pickFile(plant.id) };
    }
    return {
      label: t('timeClocks.submit', { count: report.newCount }),
      onPress: () => importFile(upload, report.newCount),
    };
  }

  return (
    <Screen
      title={t('timeClocks.title')}
      subtitle={upload && plant?.name}
      footer={
        <Button {...getAction()} isDisabled={!canWrite || preview.isPending} requiresConnection />
      }
    >
      {upload ? (
        <ScrollContent>
          <PickedFileStatus
            fileName={upload.file.name}
            preview={preview}
            onRetry={() => previewFile(upload)}
          />
          {report && (
            <ClockFilePreview
              report={report}
              options={upload}
              onChange={(changes) => previewFile({ ...upload, ...changes })}
            >
              <ClockUserSections
                report={report}
                plantId={upload.plantId}
                changedLinks={changedLinks}
                onLinkSaved={(clockUserId, employee) =>
                  setChangedLinks((links) => new Map(links).set(clockUserId, employee))
                }
              />
            </ClockFilePreview>
          )}
        </ScrollContent>
      ) : (
        <ClockImportHistory
          plantName={plant?.name}
          onChoosePlant={() => setIsChoosingPlant(true)}
        />
      )}
      {isChoosingPlant && (
        <PlantSheet
          selectedId={plant?.id}
          onSelect={setSelectedPlant}
          onClose={() => setIsChoosingPlant(false)}
        />
      )}
    </Screen>
  );
}

/** The header can change the company, which discards the chosen plant. */
export function TimeClockImportScreen(): ReactNode {
  return <CompanyImportScreen key={useCompany().id} />;
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDevice } from '../../../device/device';
import {
  CameraPermissionError,
  fileSources,
  type FileSource,
  type LocalFile,
} from '../../../device/localFiles';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import { Notice } from '../../../ui/Notice';
import type { IconName } from '../../../ui/theme';
import { useFilePicker, type PickPurpose } from './useFilePicker';

const iconsBySource: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  photoLibrary: 'image-outline',
  pdf: 'file-document-outline',
};

interface FileSourceSheetProps {
  title: string;
  /** The heading of the sources. */
  sourcesTitle?: string;
  purpose: PickPurpose;
  onPick: (file: LocalFile) => void;
  onClose: () => void;
  /** Shown above the sources. */
  children?: ReactNode;
}

/** Offers the camera, the photo library and the PDF picker. It closes once a file is picked. */
export function FileSourceSheet({
  title,
  sourcesTitle,
  purpose,
  onPick,
  onClose,
  children,
}: FileSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { localFiles } = useDevice();
  const { translateError } = useErrorTranslator();
  const { pickFile } = useFilePicker();
  const [openSource, setOpenSource] = useState<FileSource>();
  const [error, setError] = useState<unknown>();

  async function openPicker(source: FileSource): Promise<void> {
    if (openSource) return;
    setOpenSource(source);
    setError(undefined);
    const file = await pickFile(source, purpose).catch(setError);
    setOpenSource(undefined);
    if (!file) return;

    onClose();
    onPick(file);
  }

  async function openSettings(): Promise<void> {
    await localFiles.openSettings();
    setError(undefined);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        {children}
        {error instanceof CameraPermissionError ? (
          <Notice
            tone="warning"
            message={t('files.cameraDenied')}
            action={{ label: t('common.location.openSettings'), onPress: openSettings }}
          />
        ) : (
          error !== undefined && <Notice tone="critical" message={translateError(error)} />
        )}
        <Section title={sourcesTitle}>
          {fileSources.map((source) => (
            <Row
              key={source}
              tone="info"
              icon={iconsBySource[source]}
              title={t(`files.sources.${source}`)}
              trailing={source === openSource && <ActivityIndicator />}
              onPress={() => openPicker(source)}
            />
          ))}
        </Section>
      </ScrollContent>
    </Sheet>
  );
}

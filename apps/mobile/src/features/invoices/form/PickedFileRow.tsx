import type { AttachmentFormat } from '@workforce/domain/invoices/attachments/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout/Row';
import { usePendingPress } from '../../../ui/usePendingPress';
import { attachmentIcons } from '../attachments/AttachmentRow';

interface PickedFileRowProps {
  format: AttachmentFormat;
  file: { name?: string } | null | undefined;
  hint?: string;
  onPick: () => Promise<void>;
  onRemove: () => void;
}

export function PickedFileRow({
  format,
  file,
  hint,
  onPick,
  onRemove,
}: PickedFileRowProps): ReactNode {
  const { t } = useTranslation();
  const { isPending, handlePress } = usePendingPress(onPick);
  const formatName = format.toUpperCase();

  if (file) {
    return (
      <Row
        icon={attachmentIcons[format]}
        title={file.name ?? formatName}
        trailing={
          <IconButton
            icon="close"
            label={t('invoices.attachments.remove', { format: formatName })}
            onPress={onRemove}
          />
        }
      />
    );
  }
  return (
    <Row
      tone="info"
      icon={attachmentIcons[format]}
      title={t('invoices.attachments.attach', { format: formatName })}
      subtitle={hint}
      trailing={isPending && <ActivityIndicator />}
      onPress={handlePress}
    />
  );
}

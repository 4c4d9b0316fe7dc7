import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { useShareFile, type SharedFile } from './useShareFile';

export function ShareButton(file: SharedFile): ReactNode {
  const { t } = useTranslation();
  const shareFile = useShareFile(file);
  return (
    <Button
      icon="share-variant-outline"
      label={t('files.share')}
      requiresConnection
      onPress={shareFile}
    />
  );
}

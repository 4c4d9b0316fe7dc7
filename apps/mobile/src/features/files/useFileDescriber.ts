import { getLocalDate } from '@workforce/domain/calendar';
import { mimeTypesByExtension, type FileFields } from '@workforce/domain/files/schemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { useCompany } from '../companies/companyContext';

/** `Photo · Jan 15, 2027, 06:05`, or undefined while the file is missing. */
export function useFileDescriber(): (file: FileFields) => string | undefined {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { timeZone } = useCompany();

  return ({ mime, uploadedAt }) => {
    if (!uploadedAt) return undefined;
    const format = mime === mimeTypesByExtension.pdf ? 'PDF' : t('files.photo');
    const date = formatDate(getLocalDate(new Date(uploadedAt), timeZone));
    return `${format} · ${date}, ${formatTime(uploadedAt, timeZone)}`;
  };
}

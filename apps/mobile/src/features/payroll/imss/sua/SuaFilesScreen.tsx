import { getMonthStart } from '@workforce/domain/compliance/months';
import type { SignedUrl } from '@workforce/domain/files/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { Button } from '../../../../ui/Button';
import { Screen } from '../../../../ui/layout/Screen';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { QueryView } from '../../../../ui/query/QueryView';
import { useShareFile } from '../../../files/viewing/useShareFile';
import { useSuaExport } from '../queries';
import { SuaProgress } from './SuaProgress';
import { SuaResult } from './SuaResult';

export function SuaFilesScreen({ route }: ScreenProps<'SuaFiles'>): ReactNode {
  const { request, registrationNumber } = route.params;
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const query = useSuaExport(request);

  /** A signed URL lasts a few minutes. */
  async function fetchDownloadUrl(): Promise<SignedUrl> {
    const { data } = query.isStale ? await query.refetch({ throwOnError: true }) : query;
    if (!data?.file) throw new Error(`SUA export for ${request.month} has no file`);
    return data.file;
  }

  const title = `SUA ${registrationNumber} ${request.month}`;
  const shareFile = useShareFile({ title, extension: 'zip', fetchDownloadUrl });

  return (
    <Screen
      title={t('imss.sua.title')}
      subtitle={`${registrationNumber} · ${formatMonth(getMonthStart(request.month))}`}
      footer={
        <Button
          icon="download-outline"
          label={t('imss.sua.download')}
          isDisabled={!query.data?.file || query.isFetching}
          requiresConnection
          onPress={shareFile}
        />
      }
    >
      {query.isFetching ? (
        <SuaProgress />
      ) : (
        <QueryView query={query}>
          {(result) => (
            <ScrollContent onRefresh={query.refetch}>
              <SuaResult result={result} />
            </ScrollContent>
          )}
        </QueryView>
      )}
    </Screen>
  );
}

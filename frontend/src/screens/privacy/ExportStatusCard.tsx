import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Spinner } from '../../components/Spinner';
import { Stack } from '../../components/Stack';
import { useAdapters } from '../../shared/adapters';
import type { Schemas } from '../../shared/api/types';
import { formatDate, formatDateTime, getDateKey } from '../../shared/format/dateTime';
import { formatFileSize } from '../../shared/format/fileSize';
import { useRequestExportMutation } from '../../shared/hooks/privacy';

type Export = Schemas['ExportResponse'];

export function ExportStatusCard({ latestExport }: { latestExport: Export | null }) {
  const { t } = useTranslation();
  const requestExport = useRequestExportMutation();

  if (latestExport?.downloadUrl && latestExport.expiresAt) {
    const { downloadUrl, expiresAt, requestedAt, sizeBytes } = latestExport;
    return (
      <Card>
        <EmptyState
          illustration="success"
          title={t('privacy.export.readyTitle')}
          message={t('privacy.export.readyMessage', { time: formatDateTime(expiresAt) })}
          footnote={t('privacy.export.fileDetails', {
            size: formatFileSize(sizeBytes ?? 0),
            date: formatDate(requestedAt),
          })}
        />
        <DownloadButtons url={downloadUrl} requestedAt={requestedAt} />
        <Banner icon="shield-lock-outline" message={t('privacy.export.warning')} />
        <ReplaceExportButton />
      </Card>
    );
  }

  if (latestExport?.status === 'pending') {
    return (
      <Card>
        <EmptyState
          illustration="documents"
          title={t('privacy.export.pendingTitle')}
          message={t('privacy.export.pendingMessage')}
          footnote={t('privacy.export.requestedAt', {
            time: formatDateTime(latestExport.requestedAt),
          })}
        >
          <Spinner size="small" />
        </EmptyState>
      </Card>
    );
  }

  const stateName = latestExport ? 'expired' : 'intro';
  return (
    <Card>
      <EmptyState
        illustration={latestExport ? 'calendar' : 'documents'}
        title={t(`privacy.export.${stateName}Title`)}
        message={t(`privacy.export.${stateName}Message`)}
      />
      <ErrorBanner error={requestExport.error} />
      <Button
        label={t(`privacy.export.${latestExport ? 'requestAgain' : 'request'}`)}
        busy={requestExport.isPending}
        requiresConnection
        onPress={() => requestExport.mutate()}
      />
    </Card>
  );
}

function DownloadButtons({ url, requestedAt }: { url: string; requestedAt: string }) {
  const { t } = useTranslation();
  const { files, system } = useAdapters();
  const fileName = `anara-export-${getDateKey(requestedAt)}.zip`;
  // The system's browser keeps a large download running after the user has left the app.
  const download = useMutation({
    mutationFn: (target: 'browser' | 'shareSheet') =>
      target === 'browser'
        ? system.openExternalUrl(url)
        : files.downloadAndShareFile({ url, fileName, mimeType: 'application/zip' }),
  });

  return (
    <Stack gap="sm">
      {download.isError && <Banner tone="danger" message={t('privacy.export.downloadError')} />}
      <Button
        icon="tray-arrow-down"
        label={t('privacy.export.download')}
        requiresConnection
        onPress={() => download.mutate('browser')}
      />
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('privacy.export.share')}
        busy={download.isPending && download.variables === 'shareSheet'}
        requiresConnection
        onPress={() => download.mutate('shareSheet')}
      />
    </Stack>
  );
}

function ReplaceExportButton() {
  const { t } = useTranslation();
  const requestExport = useRequestExportMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    requestExport.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button variant="text" label={t('privacy.export.requestAgain')} onPress={openDialog} />
      <ConfirmDialog
        visible={isConfirming}
        title={t('privacy.export.replaceTitle')}
        message={t('privacy.export.replaceMessage')}
        confirmLabel={t('privacy.export.requestAgain')}
        mutation={requestExport}
        onConfirm={() => requestExport.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

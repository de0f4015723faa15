import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useExportQuery } from '../../shared/hooks/privacy';
import { SettingsSection } from '../settings/SettingsSection';
import { ExportStatusCard } from './ExportStatusCard';

const CONTENTS = [
  { key: 'summary', icon: 'text-box-outline' },
  { key: 'documents', icon: 'folder-outline' },
  { key: 'data', icon: 'database-outline' },
] as const;

export function ExportScreen() {
  const { t } = useTranslation();
  const query = useExportQuery();

  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('privacy.export.title')} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>
        {(latestExport) => (
          <>
            <ExportStatusCard latestExport={latestExport} />
            <SettingsSection title={t('privacy.export.contentsTitle')}>
              {CONTENTS.map(({ key, icon }) => (
                <ListRow
                  key={key}
                  icon={icon}
                  title={t(`privacy.export.contents.${key}Title`)}
                  subtitle={t(`privacy.export.contents.${key}`)}
                />
              ))}
            </SettingsSection>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

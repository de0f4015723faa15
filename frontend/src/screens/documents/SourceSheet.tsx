import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { useOpenSystemSettings } from '../../shared/hooks/useOpenSystemSettings';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
  { source: 'file', icon: 'folder-outline' },
] as const;

export type Source = (typeof SOURCES)[number]['source'];
export type SourceProblem =
  'cameraDenied' | 'libraryDenied' | 'unreadable' | 'file_empty' | 'file_too_large';

interface SourceSheetProps {
  title: string;
  problem: SourceProblem | undefined;
  /** True while a system picker is open: iOS rejects a second one. */
  busy: boolean;
  onSelect: (source: Source) => void;
  onClose: () => void;
}

export function SourceSheet({ title, problem, busy, onSelect, onClose }: SourceSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      visible
      busy={busy}
      title={title}
      subtitle={t('documents.limits')}
      onClose={onClose}
    >
      {problem && <ProblemBanner problem={problem} />}
      <View>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`documents.source.${source}`)}
            disabled={busy}
            onPress={() => onSelect(source)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

function ProblemBanner({ problem }: { problem: SourceProblem }) {
  const { t } = useTranslation();
  const openSettings = useOpenSystemSettings();

  if (problem === 'cameraDenied' || problem === 'libraryDenied') {
    return (
      <Banner
        tone="warning"
        title={t(`documents.source.${problem}Title`)}
        message={t(`documents.source.${problem}`)}
        action={{ label: t('documents.source.openSettings'), onPress: openSettings }}
      />
    );
  }
  const key =
    problem === 'unreadable' ? 'documents.source.unreadable' : (`errors.${problem}` as const);
  return <Banner tone="danger" message={t(key)} />;
}

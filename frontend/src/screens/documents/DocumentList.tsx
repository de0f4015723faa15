import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CardList } from '../../components/CardList';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { formatDate } from '../../shared/format/dateTime';
import {
  useDocumentsQuery,
  useUnsentUploads,
  type DocumentCategory,
} from '../../shared/hooks/documents';
import { useSession } from '../../shared/stores/session';
import { createStyles } from '../../shared/theme';
import { CATEGORIES } from './documentForm';
import { DocumentRow } from './DocumentRow';
import { UnfinishedDocumentRow, UploadRow } from './UploadRow';

export function DocumentList({ patientId, onAdd }: { patientId: string; onAdd?: () => void }) {
  const { t } = useTranslation();
  const isPatient = useSession().role === 'patient';
  const [category, setCategory] = useState<DocumentCategory>();
  const query = useDocumentsQuery(patientId, category);
  const uploads = useUnsentUploads(patientId);
  const documents = (query.data ?? []).filter(
    ({ clientId }) => !uploads.some((upload) => upload.id === clientId),
  );

  function renderEmptyState() {
    if (category) {
      return (
        <EmptyState
          illustration="search"
          title={t('documents.empty.filteredTitle')}
          action={{
            variant: 'secondary',
            label: t('documents.empty.filteredAction'),
            onPress: () => setCategory(undefined),
          }}
        />
      );
    }
    return uploads.length > 0 ? null : (
      <EmptyState
        illustration="documents"
        title={t('documents.empty.title')}
        message={t(isPatient ? 'documents.empty.patientMessage' : 'documents.empty.staffMessage')}
        action={onAdd && { icon: 'plus', label: t('records.add.documents'), onPress: onAdd }}
        footnote={t('documents.limits')}
      />
    );
  }

  return (
    <>
      {(category || documents.length > 0) && (
        <CategoryFilter value={category} onChange={setCategory} />
      )}
      <CardList
        items={documents}
        keyExtractor={(document) => document.id}
        getSectionTitle={(document) => formatDate(document.createdAt, 'monthYear')}
        renderItem={(document) =>
          document.status === 'stored' ? (
            <DocumentRow document={document} />
          ) : (
            <UnfinishedDocumentRow key={document.id} document={document} />
          )
        }
        pagination={query}
        onRefresh={query.refetch}
        header={
          uploads.length > 0 && (
            <RowGroup>
              {uploads.map((upload) => (
                <UploadRow key={upload.id} upload={upload} />
              ))}
            </RowGroup>
          )
        }
        // The queue stays visible while the list is loading or unavailable.
        empty={<QueryBoundary query={query}>{renderEmptyState}</QueryBoundary>}
      />
    </>
  );
}

interface CategoryFilterProps {
  value: DocumentCategory | undefined;
  onChange: (category: DocumentCategory | undefined) => void;
}

function CategoryFilter({ value, onChange }: CategoryFilterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('documents.filterLabel')}
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={t(`documents.filters.${category ?? 'all'}`)}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  filter: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
}));

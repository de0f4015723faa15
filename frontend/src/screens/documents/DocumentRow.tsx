import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { formatDate } from '../../shared/format/dateTime';
import { useThumbnailQuery, type PatientDocument } from '../../shared/hooks/documents';
import { useSession } from '../../shared/stores/session';
import { Thumbnail } from './Thumbnail';

export function DocumentRow({ document }: { document: PatientDocument }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: thumbnail } = useThumbnailQuery(document);
  const isNew = useSession().role !== 'patient' && document.reviewedAt === null;
  const details = [
    t(`documents.categories.${document.category}`),
    formatDate(document.createdAt, 'short'),
  ];
  return (
    <ListRow
      leading={<Thumbnail mimeType={document.mimeType} uri={thumbnail?.dataUri} />}
      title={document.title}
      subtitle={details.join(' · ')}
      trailing={isNew && <StatusBadge tone="primary" label={t('documents.new')} />}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    />
  );
}

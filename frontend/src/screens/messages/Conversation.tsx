import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { isForbiddenError } from '../../shared/api/errors';
import { useThreadQuery, useUnsentMessages } from '../../shared/hooks/messages';
import type { Thread } from '../../shared/offline/threadCache';
import { useSession } from '../../shared/stores/session';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ResolveButton } from './ResolveButton';

const EMPTY_THREAD: Thread = { messages: [], lastFetchedSentAt: null, olderCursor: null };

interface ConversationProps {
  patientId: string;
  header: ReactNode;
  empty: ReactNode;
}

/** The screen body that the patient and the staff share. */
export function Conversation({ patientId, header, empty }: ConversationProps) {
  const { t } = useTranslation();
  const isStaff = useSession().role !== 'patient';
  const { data, error, fetchStatus, refetch } = useThreadQuery(patientId);
  const unsentMessages = useUnsentMessages(patientId);
  // What was written offline is shown even when the thread has never loaded.
  const thread = data ?? (unsentMessages.length > 0 ? EMPTY_THREAD : undefined);

  const footer = !isForbiddenError(error) && (
    <>
      {isStaff && data?.lastFetchedSentAt && unsentMessages.length === 0 && (
        <ResolveButton patientId={patientId} lastSentAt={data.lastFetchedSentAt} />
      )}
      <Composer patientId={patientId} />
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      scrollable={false}
      offlineMessage={t('messages.offline')}
    >
      <QueryBoundary query={{ data: thread, error, fetchStatus, refetch }}>
        {(loadedThread) => (
          <MessageList
            patientId={patientId}
            thread={loadedThread}
            unsentMessages={unsentMessages}
            empty={empty}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

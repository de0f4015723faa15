import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import {
  useMarkThreadRead,
  useOlderMessagesMutation,
  useThreadHistoryRefresh,
} from '../../shared/hooks/messages';
import { usePatientQuery } from '../../shared/hooks/patient';
import type { UnsentMessage } from '../../shared/offline/messageOutbox';
import type { OutboxItem } from '../../shared/offline/outbox';
import type { Thread } from '../../shared/offline/threadCache';
import { useSession } from '../../shared/stores/session';
import { createStyles } from '../../shared/theme';
import { MessageRow } from './MessageRow';
import { ReceiptSheet } from './ReceiptSheet';
import { buildThreadRows, type ThreadRow } from './threadRows';
import { END_THRESHOLD, useIsScrolledToEnd } from './useIsScrolledToEnd';

const SCROLL_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  patientId: string;
  thread: Thread;
  unsentMessages: OutboxItem<UnsentMessage>[];
  empty: ReactNode;
}

export function MessageList({ patientId, thread, unsentMessages, empty }: MessageListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useSession();
  const patientName = usePatientQuery(patientId).data?.fullName;
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const { isAtEnd, scrollProps } = useIsScrolledToEnd();
  const [receiptMessageId, setReceiptMessageId] = useState<string | null>(null);
  const olderMutation = useOlderMessagesMutation(patientId);
  useMarkThreadRead(patientId, thread, isFocused && isAtEnd);
  useThreadHistoryRefresh(patientId, isFocused && !isAtEnd);

  const rows = buildThreadRows(thread.messages, unsentMessages, userId);
  const receiptMessage = thread.messages.find(({ id }) => id === receiptMessageId);
  const lastUnsentId = unsentMessages.at(-1)?.id;

  useEffect(() => {
    if (lastUnsentId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastUnsentId]);

  function loadOlderMessages() {
    if (thread.olderCursor && !olderMutation.isPending) olderMutation.mutate(thread.olderCursor);
  }

  if (rows.length === 0) {
    return (
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.emptyContent}>
        {empty}
      </ScrollView>
    );
  }

  const olderMessagesStatus = (
    <View style={styles.olderStatus}>
      {olderMutation.isError ? (
        <Button variant="text" label={t('messages.retryOlder')} onPress={loadOlderMessages} />
      ) : (
        <Spinner size="small" />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <MessageRow
            row={item}
            patientId={patientId}
            patientName={patientName}
            onShowReceipts={setReceiptMessageId}
          />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        {...scrollProps}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={thread.olderCursor ? olderMessagesStatus : null}
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <View style={styles.scrollButton}>
          <IconButton
            icon="chevron-down"
            variant="secondary"
            label={t('messages.scrollToLatest')}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
      {receiptMessage && (
        <ReceiptSheet
          patientId={patientId}
          message={receiptMessage}
          onClose={() => setReceiptMessageId(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ radii, shadows, sizes, spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  emptyContent: { flexGrow: 1, padding: spacing.lg },
  olderStatus: { minHeight: sizes.control, justifyContent: 'center' },
  scrollButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.full,
    boxShadow: shadows.raised,
  },
}));

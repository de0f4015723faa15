import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatDateTime } from '../../shared/format/dateTime';
import { usePatientQuery } from '../../shared/hooks/patient';
import type { Message } from '../../shared/offline/threadCache';

interface ReceiptSheetProps {
  patientId: string;
  message: Message;
  onClose: () => void;
}

/** Who has read a message, and when. */
export function ReceiptSheet({ patientId, message, onClose }: ReceiptSheetProps) {
  const { t } = useTranslation();
  const { data: patient } = usePatientQuery(patientId);

  const members = [patient, patient?.doctor, patient?.coordinator].flatMap(
    (member) => member ?? [],
  );
  const recipientIds = new Set([...members.map(({ id }) => id), ...Object.keys(message.readBy)]);
  recipientIds.delete(message.senderId);

  return (
    <BottomSheet
      visible
      title={t('messages.receipts.title')}
      subtitle={t('messages.receipts.sent', { dateTime: formatDateTime(message.sentAt) })}
      onClose={onClose}
    >
      <View>
        {[...recipientIds].map((recipientId) => {
          const name = members.find(({ id }) => id === recipientId)?.fullName;
          const readAt = message.readBy[recipientId];
          return (
            <ListRow
              key={recipientId}
              title={name ?? t(`messages.receipts.${patient ? 'formerMember' : 'recipient'}`)}
              subtitle={
                readAt
                  ? t('messages.receipts.read', { dateTime: formatDateTime(readAt) })
                  : t('messages.receipts.unread')
              }
              icon={name ? undefined : 'account-outline'}
              leading={name && <Avatar name={name} />}
              accessory={
                <Icon
                  name={readAt ? 'check-all' : 'check'}
                  color={readAt ? 'primary' : 'textMuted'}
                />
              }
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}

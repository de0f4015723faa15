import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate, getDateKey } from '../../shared/format/dateTime';
import { useTimeDependentText } from '../../shared/hooks/useTimeDependentText';
import { i18n } from '../../shared/i18n';
import { navigateToTab } from '../../shared/navigation';
import {
  countUnpaidInvoices,
  formatUnpaidAmounts,
  type UnpaidTotal,
} from '../billing/unpaidTotals';

const MIN_TILE_WIDTH = 130;
/** The approximate width of a digit in a tile's title. */
const CHARACTER_WIDTH = 13;

export function MessagesTile({ unreadCount }: { unreadCount: number }) {
  const { t } = useTranslation();
  const hasUnread = unreadCount > 0;
  return (
    <Tile
      icon="message-text-outline"
      title={
        hasUnread ? t('home.messages.unread', { count: unreadCount }) : t('home.messages.none')
      }
      caption={t(hasUnread ? 'home.messages.unreadCaption' : 'home.messages.noneCaption')}
      onPress={() => navigateToTab('Messages')}
    />
  );
}

interface BillingTileProps {
  unpaidTotals: UnpaidTotal[];
  clinicTimeZone: string;
}

function describeUnpaidTotals({ unpaidTotals, clinicTimeZone }: BillingTileProps): string {
  const dueDate = unpaidTotals[0]?.earliestDueDate;
  if (dueDate === undefined) return i18n.t('home.billing.noneCaption');
  const count = countUnpaidInvoices(unpaidTotals);
  if (count > 1) return i18n.t('billing.list.invoiceCount', { count });
  const isOverdue = dueDate < getDateKey(Date.now(), clinicTimeZone);
  const date = formatDate(dueDate, 'short');
  return i18n.t(isOverdue ? 'home.billing.overdue' : 'home.billing.due', { date });
}

export function BillingTile(props: BillingTileProps) {
  const { t } = useTranslation();
  const caption = useTimeDependentText(() => describeUnpaidTotals(props));
  return (
    <Tile
      icon="receipt-text-outline"
      title={formatUnpaidAmounts(props.unpaidTotals) || t('home.billing.none')}
      caption={caption}
      onPress={() => navigateToTab('Billing')}
    />
  );
}

interface TileProps {
  icon: IconName;
  title: string;
  caption: string;
  onPress: () => void;
}

function Tile({ icon, title, caption, onPress }: TileProps) {
  const { fontScale } = useWindowDimensions();
  const characterCount = Math.max(...title.split('\n').map((line) => line.length));
  // Two tiles share a row until a long amount or large text needs the full width.
  const flexBasis = Math.max(MIN_TILE_WIDTH, characterCount * CHARACTER_WIDTH) * fontScale;
  return (
    <Card onPress={onPress} style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}>
      <IconTile icon={icon} />
      <Stack gap="xxs">
        <Text variant="heading">{title}</Text>
        <Text variant="label" color="textMuted">
          {caption}
        </Text>
      </Stack>
    </Card>
  );
}

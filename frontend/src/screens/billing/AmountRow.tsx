import type { ReactNode } from 'react';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatCurrency } from '../../shared/format/currency';
import type { Invoice } from '../../shared/hooks/billing';
import { createStyles } from '../../shared/theme';

interface AmountRowProps {
  label: string;
  amountMinor: number;
  currency: Invoice['currency'];
  isTotal?: boolean;
}

export function AmountRow({ label, amountMinor, currency, isTotal }: AmountRowProps) {
  const styles = useStyles();
  const variant = isTotal ? 'bodyStrong' : 'body';
  return (
    <Row accessible wrap align="flex-start" justify="flex-end">
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant}>{formatCurrency(amountMinor, currency)}</Text>
    </Row>
  );
}

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactNode {
  return invoice.items.map(({ description, amountMinor }, index) => (
    <AmountRow
      key={index}
      label={description}
      amountMinor={amountMinor}
      currency={invoice.currency}
    />
  ));
}

const useStyles = createStyles(() => ({
  // With large text, the amount wraps to its own line instead of narrowing the label further.
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
}));

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { createStyles } from '../shared/theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children. For long lists, use `CardList`. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
}));

import type { ComponentProps } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { createStyles } from '../../shared/theme';

type ButtonProps = ComponentProps<typeof Button>;

/** Two buttons side by side that both need a connection. They stack when they do not fit. */
export function ActionPair({ secondary, primary }: Record<'secondary' | 'primary', ButtonProps>) {
  const styles = useStyles();
  return (
    <Row wrap align="flex-start">
      <Button variant="secondary" requiresConnection style={styles.button} {...secondary} />
      <Button requiresConnection style={styles.button} {...primary} />
    </Row>
  );
}

const useStyles = createStyles(() => ({ button: { flexGrow: 1, maxWidth: '100%' } }));

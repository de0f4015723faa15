import type { ComponentProps } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { createStyles } from '../../shared/theme';

type ButtonProps = ComponentProps<typeof Button>;

/** Two buttons side by side that both need a connection. They stack when they do not fit. */
export function ActionPair({ secondary, primary }: Record<'secondary' | 'primary', ButtonProps>) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <Row wrap align="flex-start">
      {/* The primary button alone states the offline reason. */}
      <Button
        variant="secondary"
        style={styles.button}
        {...secondary}
        disabled={!isOnline || secondary.disabled}
      />
      <Button requiresConnection style={styles.button} {...primary} />
    </Row>
  );
}

const useStyles = createStyles(() => ({ button: { flexGrow: 1, maxWidth: '100%' } }));

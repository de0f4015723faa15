import type { PropsWithChildren } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles } from '../../shared/theme';

type SettingsSectionProps = PropsWithChildren<{ title: string; footnote?: string }>;

/** A titled group of rows. */
export function SettingsSection({ title, footnote, children }: SettingsSectionProps) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.section}>
      <SectionHeading size="small" title={title} />
      <RowGroup>{children}</RowGroup>
      {footnote ? (
        <Text variant="label" color="textMuted">
          {footnote}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = createStyles(({ spacing }) => ({ section: { paddingTop: spacing.xs } }));

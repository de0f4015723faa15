import type { PropsWithChildren } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

type SettingsSectionProps = PropsWithChildren<{ title: string; footnote?: string }>;

/** A titled group of rows. */
export function SettingsSection({ title, footnote, children }: SettingsSectionProps) {
  return (
    <Stack gap="sm">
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

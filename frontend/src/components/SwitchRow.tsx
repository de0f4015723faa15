import { Switch } from 'react-native';
import { useTheme } from '../shared/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const { colors, spacing } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={spacing.md}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          ios_backgroundColor={colors.inputBorder}
          thumbColor={colors.onHero}
        />
      }
    />
  );
}

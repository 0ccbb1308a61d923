import { Switch } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailingControl={
        <Switch
          // The native `Switch` ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.controlBorder}
        />
      }
    />
  );
}

import { Switch } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import type { IconName } from './icon';
import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailingControl={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.controlBorder}
        />
      }
    />
  );
}

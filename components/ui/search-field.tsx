import { useState } from 'react';
import { StyleSheet, TextInput, type StyleProp, type ViewStyle } from 'react-native';

import { SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useInputStyles } from './input-styles';
import { Row } from './row';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The accessible name, such as "Search youth". */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChangeText, label = 'Search', style }: SearchFieldProps) {
  const inputStyles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Row gap="xs" style={[inputStyles.box, styles.box, isFocused && inputStyles.focusedBox, style]}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder="Search"
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.text, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0 },
  input: { flex: 1, width: 0, minHeight: SIZE.touchTarget, padding: 0 },
});

import { useState } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, SIZE, SPACING } from '@/constants/layout';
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
      {/* In use, the field gives the icon's width to the text. */}
      {!isFocused && value === '' && <Icon name="search" color="textMuted" />}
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
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            label="Clear search"
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: SIZE.touchTarget, paddingLeft: SPACING.md, paddingRight: 0 },
  clearButton: { marginVertical: -BORDER_WIDTH.regular },
  input: { flex: 1, width: 0, alignSelf: 'stretch', padding: 0 },
});

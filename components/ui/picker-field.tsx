import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { Field, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { useInputStyles } from './input-styles';
import { Touchable } from './touchable';

const PLACEHOLDER = 'Choose';

interface PickerFieldProps extends FieldProps {
  /** The formatted value, or '' when there is none. */
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a picker or menu that `onPress` opens. */
export function PickerField({
  valueText,
  icon = 'expand-more',
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const inputStyles = useInputStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={valueText || PLACEHOLDER}
        onPress={() => onPress()}
        style={[inputStyles.box, styles.box, !!fieldProps.error && inputStyles.invalidBox]}
      >
        <AppText variant="input" color={valueText ? 'text' : 'textMuted'}>
          {valueText || PLACEHOLDER}
        </AppText>
        <Icon name={icon} color="textMuted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});

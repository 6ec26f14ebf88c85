import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, fonts, radii, sizes, spacing } from '../constants/theme';

function getBorderColor({ hasError, isFocused }) {
  if (hasError) return colors.error;
  return isFocused ? colors.primary : colors.outline;
}

/** The outline that text inputs and pickers share. */
export const inputOutlineStyle = {
  minHeight: sizes.control,
  flexDirection: 'row',
  alignItems: 'center',
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: radii.input,
  backgroundColor: colors.surface,
};

/** A text input with an optional leading `icon` and a trailing `accessory` node of any width. */
const InputBox = ({
  label,
  icon,
  accessory,
  hasError,
  inputStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = getBorderColor({ hasError, isFocused });

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View
      style={[
        inputOutlineStyle,
        { borderColor },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        style,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon source={icon} size={20} color={colors.secondaryText} />
        </View>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          accessory && styles.beforeAccessory,
          inputStyle,
        ]}
      />
      {accessory}
    </View>
  );
};

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  beforeAccessory: { paddingRight: 0 },
});

export default InputBox;

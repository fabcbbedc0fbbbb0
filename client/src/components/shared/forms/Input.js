import { useState } from "react";
import { TextInput, View } from "react-native";

import { colors } from "../../../styles/theme";
import { inputStyles } from "./inputStyles";

/** `trailing` is a button inside the border. */
const Input = ({ label, hasError, trailing, multiline, onBlur, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);
  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };
  return (
    <View
      style={[inputStyles.box, isFocused && inputStyles.focused, hasError && inputStyles.invalid]}
    >
      <TextInput
        aria-label={label}
        multiline={multiline}
        // iOS does not lift a multiline input above the keyboard if it scrolls by itself.
        scrollEnabled={!multiline}
        placeholderTextColor={colors.neutral[500]}
        maxFontSizeMultiplier={1.6}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[inputStyles.text, multiline && inputStyles.multiline]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
};

export default Input;

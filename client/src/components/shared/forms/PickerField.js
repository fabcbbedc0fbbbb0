import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { useOpenSheet } from "../../../hooks/sheets";
import { spacing } from "../../../styles/theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";
import Field from "./Field";
import { inputStyles } from "./inputStyles";

/** A form field whose value is chosen in `sheet`, which gets `title`, `value` and `onChange`. */
const PickerField = ({
  name,
  label,
  hint,
  icon = "chevron-down",
  formatValue,
  sheet,
  sheetProps,
}) => {
  const openSheet = useOpenSheet();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name });
  return (
    <Field label={label} hint={hint} errorMessage={error?.message}>
      <Touchable
        aria-label={`${label}: ${formatValue(value)}`}
        onPress={() => openSheet(sheet, { ...sheetProps, title: label, value, onChange })}
        style={[inputStyles.box, styles.box, error && inputStyles.invalid]}
      >
        <AppText style={styles.value}>{formatValue(value)}</AppText>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.sm },
  value: { flex: 1 },
});

export default PickerField;

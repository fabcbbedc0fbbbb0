import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { useServices } from "../../../hooks/appContext";
import { colors } from "../../../styles/theme";
import { DATE_FORMAT, TIME_FORMAT, toMoment } from "../../../utils/dates";
import Button from "../Button";
import Sheet from "./Sheet";

const FORMATS = { date: DATE_FORMAT, time: TIME_FORMAT };

/**
 * The native picker for a `YYYY-MM-DD` or `HH:mm` value. It works in UTC, so that the phone's
 * time zone cannot shift the value.
 */
const DateTimeSheet = ({ title, mode, value, onChange, onClose }) => {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const [selection, setSelection] = useState(
    new Date(mode === "date" ? `${value}T12:00Z` : `2000-01-01T${value}Z`),
  );
  const pickerProps = { mode, value: selection, timeZoneName: "UTC" };

  const applySelection = (date) => {
    onClose();
    onChange(toMoment(date, "UTC").format(FORMATS[mode]));
  };

  // Android's picker is a dialog with its own buttons.
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...pickerProps}
        is24Hour={i18n.language !== "en"}
        onValueChange={(_event, date) => applySelection(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet
      title={title}
      footer={<Button label={t("common.done")} onPress={() => applySelection(selection)} />}
      onClose={onClose}
    >
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={title}
        display={mode === "date" ? "inline" : "spinner"}
        locale={i18n.language}
        themeVariant="light"
        accentColor={colors.primary[700]}
        style={styles.picker}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});

export default DateTimeSheet;

const INPUT_STYLE = {
  padding: 16,
  border: "1px solid",
  borderRadius: 12,
  font: "20px Inter_500Medium",
};

/** The props of @react-native-community/datetimepicker, in UTC, on the browser's own input. */
const BrowserDateTimePicker = ({ mode, value, accessibilityLabel, onValueChange }) => {
  const parts = { date: value.toISOString().slice(0, 10), time: value.toISOString().slice(11, 16) };

  const handleChange = (event) => {
    const { date, time } = { ...parts, [mode]: event.target.value };
    const newValue = new Date(`${date}T${time}Z`);
    if (!Number.isNaN(newValue.getTime())) onValueChange(event, newValue);
  };
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={parts[mode]}
      style={INPUT_STYLE}
      onChange={handleChange}
    />
  );
};

export default BrowserDateTimePicker;

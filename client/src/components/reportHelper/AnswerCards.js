import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radii, shadows, spacing } from "../../styles/theme";
import Avatar from "../shared/Avatar";
import Column from "../shared/Column";
import OptionRow from "../shared/OptionRow";

const OPTIONS_BY_STEP = {
  type: [
    { value: "damage", icon: "alert-triangle", tone: "danger" },
    { value: "repair", icon: "tool", tone: "warning" },
  ],
  severity: [
    { value: "cosmetic", icon: "eye", tone: "neutral" },
    { value: "functional", icon: "tool", tone: "warning" },
    { value: "unsafe", icon: "alert-octagon", tone: "danger" },
  ],
  guestCaused: [
    { value: "yes", icon: "users", tone: "danger" },
    { value: "no", icon: "clock", tone: "neutral" },
    { value: "unsure", icon: "help-circle", tone: "neutral" },
  ],
};

const AnswerCards = ({ step, label, value: selectedValue, onChange }) => {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={label} gap={spacing.md}>
      {OPTIONS_BY_STEP[step].map(({ value, icon, tone }) => (
        <OptionRow
          key={value}
          option={{
            label: t(`reports.${step}.${value}`),
            detail: t(`reportHelper.hints.${value}`),
            leading: <Avatar icon={icon} tone={tone} size={48} />,
          }}
          isSelected={value === selectedValue}
          style={[styles.card, value === selectedValue ? styles.selected : styles.unselected]}
          onPress={() => onChange(value)}
        />
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  card: { minHeight: 88, borderWidth: 1, borderRadius: radii.card },
  unselected: {
    borderColor: colors.neutral[200],
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary[700], boxShadow: `0 0 0 1px ${colors.primary[700]}` },
});

export default AnswerCards;

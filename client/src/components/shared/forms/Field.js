import { StyleSheet } from "react-native";

import { colors } from "../../../styles/theme";
import AppText from "../AppText";
import Column from "../Column";
import Row from "../Row";
import { useAnnouncement } from "../useAnnouncement";

/** A label above a control, and its error or hint below. `action` sits beside the label. */
const Field = ({ label, action, hint, errorMessage, children }) => {
  useAnnouncement(errorMessage);
  return (
    <Column gap={6}>
      {label && (
        <Row>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {action}
        </Row>
      )}
      {children}
      {errorMessage && (
        <AppText role="alert" variant="detail" color={colors.danger[700]}>
          {errorMessage}
        </AppText>
      )}
      {hint && !errorMessage && <AppText variant="detail">{hint}</AppText>}
    </Column>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1 },
});

export default Field;

import { StyleSheet } from "react-native";

import { colors, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Row from "./Row";

const SectionTitle = ({ title, action }) => (
  <Row style={styles.row}>
    <AppText
      role="heading"
      aria-level={2}
      variant="strong"
      color={colors.neutral[700]}
      style={styles.title}
    >
      {title}
    </AppText>
    {action}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
  title: { flex: 1 },
});

export default SectionTitle;

import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import PullToRefresh from "./PullToRefresh";

const ScrollContent = ({ onRefresh, gap = spacing.md, ...scrollProps }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    contentContainerStyle={[styles.content, { gap }]}
    refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    {...scrollProps}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});

export default ScrollContent;

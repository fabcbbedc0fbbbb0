import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import Button from "../shared/Button";
import Row from "../shared/Row";
import ClaimDeadlineBadge from "./ClaimDeadlineBadge";

const ClaimKitEntry = ({ report }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row isWrapping gap={spacing.sm}>
      <ClaimDeadlineBadge report={report} />
      <Button
        variant="tinted"
        isCompact
        icon="file-text"
        label={t("claimKit.make")}
        style={styles.button}
        onPress={() => navigation.navigate("ClaimKit", { reportId: report.id })}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

export default ClaimKitEntry;

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, sizes, spacing } from "../../styles/theme";
import AppText from "../shared/AppText";
import IconButton from "../shared/IconButton";
import LightStatusBar from "../shared/LightStatusBar";
import Row from "../shared/Row";

/** The full-screen frame of the camera and the photo viewer. `action` is its right button. */
const DarkScreen = ({ title, action, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LightStatusBar />
      <Row style={styles.header}>
        <IconButton
          icon="x"
          size={26}
          color={colors.white}
          label={t("common.close")}
          onPress={() => navigation.goBack()}
        />
        <AppText
          role="heading"
          aria-level={1}
          variant="heading"
          color={colors.white}
          isCentered
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </Row>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.neutral[950] },
  header: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
});

export default DarkScreen;

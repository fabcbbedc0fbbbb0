import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSessionState } from "../../hooks/sessions";
import { colors, radii, spacing } from "../../styles/theme";
import Avatar from "../shared/Avatar";
import Banner from "../shared/Banner";
import Column from "../shared/Column";
import LightStatusBar from "../shared/LightStatusBar";
import ListRow from "../shared/ListRow";
import SectionTitle from "../shared/SectionTitle";
import SegmentedControl from "../shared/SegmentedControl";
import OwnerAuthForm from "./OwnerAuthForm";
import WelcomeHero from "./WelcomeHero";

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const expiredRole = useSessionState((state) => state.expiredSession?.role);
  const [mode, setMode] = useState("signIn");
  const modeOptions = ["signIn", "signUp"].map((value) => ({ value, label: t(`auth.${value}`) }));

  useEffect(() => {
    if (expiredRole === "cleaner") navigation.navigate("CleanerEntry", undefined, { merge: true });
  }, [expiredRole, navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <Column
          gap={spacing.lg}
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <ListRow
            leading={<Avatar icon="link" />}
            title={t("auth.cleanerWithLink")}
            subtitle={t("auth.noAccountNeeded")}
            isHighlighted
            style={styles.cleanerEntry}
            onPress={() => navigation.navigate("CleanerEntry")}
          />
          <SectionTitle title={t("auth.forOwners")} />
          {expiredRole === "owner" && <Banner tone="warning" message={t("errors.unauthorized")} />}
          <SegmentedControl
            label={t("auth.forOwners")}
            options={modeOptions}
            value={mode}
            onChange={setMode}
          />
          <OwnerAuthForm isSignUp={mode === "signUp"} />
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary[700] },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  cleanerEntry: { borderWidth: 1, borderColor: colors.primary[200], borderRadius: radii.card },
});

export default WelcomeScreen;

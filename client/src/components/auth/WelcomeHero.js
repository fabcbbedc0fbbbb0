import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import LanguageToggle from "../settings/LanguageToggle";
import AppText from "../shared/AppText";
import Icon from "../shared/Icon";

const WelcomeHero = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <View style={styles.languageToggle}>
        <LanguageToggle trackColor={colors.primary[800]} />
      </View>
      <View style={styles.logo}>
        <Icon name="home" size={34} color={colors.primary[700]} />
      </View>
      <AppText role="heading" aria-level={1} variant="display" color={colors.white}>
        Virada
      </AppText>
      <AppText variant="lead" color={colors.primary[100]}>
        {t("auth.tagline")}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, padding: spacing.xl, paddingTop: spacing.md },
  languageToggle: { alignSelf: "flex-end", marginRight: -spacing.sm },
  logo: {
    width: 64,
    height: 64,
    marginBottom: spacing.md,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
});

export default WelcomeHero;

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors } from "../../styles/theme";
import TextLink from "../shared/TextLink";
import RiskBanner from "./RiskBanner";

/** Shows the most urgent risk, and the others on request, so that the houses stay in view. */
const RiskBanners = ({ houses }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const risks = houses
    .flatMap((house) => house.risks.map((risk) => ({ ...risk, house })))
    .sort((first, second) => Date.parse(first.checkoutAt) - Date.parse(second.checkoutAt));

  return (
    <>
      {(isExpanded ? risks : risks.slice(0, 1)).map((risk) => (
        <RiskBanner key={risk.cleaningId + risk.reason} risk={risk} />
      ))}
      {risks.length > 1 && (
        <View style={styles.toggle}>
          <TextLink
            label={
              isExpanded ? t("risks.showLess") : t("risks.showMore", { count: risks.length - 1 })
            }
            color={colors.warning[800]}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  toggle: { alignItems: "center" },
});

export default RiskBanners;

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../hooks/appContext";
import { useRunAction } from "../../hooks/feedback";
import { useEnqueueOperation } from "../../hooks/queue";
import { useTranslateText } from "../../hooks/translations";
import { playTickHaptic } from "../../services/haptics";
import { colors, radii, spacing } from "../../styles/theme";
import { equalsIgnoringCase, mergeIgnoringCase } from "../../utils/text";
import AppText from "../shared/AppText";
import Avatar from "../shared/Avatar";
import Button from "../shared/Button";
import Footer from "../shared/Footer";
import Icon from "../shared/Icon";
import ScrollContent from "../shared/ScrollContent";
import Touchable from "../shared/Touchable";
import TranslationToggle from "../shared/TranslationToggle";
import { findSupplyIcon } from "./supplyIcons";
import SupplyInput from "./SupplyInput";

const SupplyGrid = ({ cleaning }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices().crypto;
  const translateText = useTranslateText();
  const runAction = useRunAction();
  const enqueueOperation = useEnqueueOperation(cleaning);
  const items = mergeIgnoringCase(cleaning.supplyItems, cleaning.neededSupplies);

  const setFlag = (item, needed) => {
    playTickHaptic();
    runAction(() => enqueueOperation("supplyFlag", { id: createId(), item, needed }));
  };
  // She may type the translated name of an item that is already in the grid.
  const flagTypedItem = (text) =>
    setFlag(items.find((item) => equalsIgnoringCase(translateText(item), text)) ?? text, true);

  const renderTile = (item) => {
    const isNeeded = cleaning.neededSupplies.some((other) => equalsIgnoringCase(other, item));
    const color = isNeeded ? colors.warning[800] : colors.neutral[700];
    return (
      <View key={item} style={styles.cell}>
        <Touchable
          role="checkbox"
          aria-checked={isNeeded}
          onPress={() => setFlag(item, !isNeeded)}
          style={[styles.tile, isNeeded && styles.needed]}
        >
          <Avatar icon={findSupplyIcon(item)} tone={isNeeded ? "warning" : "neutral"} />
          <AppText variant="badge" color={color} isCentered>
            {translateText(item)}
          </AppText>
          {isNeeded && <Icon name="check-circle" size={16} color={color} style={styles.mark} />}
        </Touchable>
      </View>
    );
  };

  return (
    <>
      <ScrollContent>
        <AppText color={colors.neutral[600]}>{t("supplies.lowMessage")}</AppText>
        <View style={styles.grid}>{items.map(renderTile)}</View>
        <SupplyInput
          label={t("supplies.somethingElse")}
          onAdd={(texts) => texts.forEach(flagTypedItem)}
        />
        <TranslationToggle />
      </ScrollContent>
      <Footer>
        <Button label={t("common.done")} onPress={navigation.goBack} />
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: 104,
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.neutral[200],
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  needed: { borderColor: colors.warning[600], backgroundColor: colors.warning[50] },
  mark: { position: "absolute", top: spacing.sm, right: spacing.sm },
});

export default SupplyGrid;

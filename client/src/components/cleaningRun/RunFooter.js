import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useEnqueueOperation } from "../../hooks/queue";
import { useOpenScreen } from "../../hooks/sessions";
import { useOpenSheet } from "../../hooks/sheets";
import { useTranslateText } from "../../hooks/translations";
import { playSuccessHaptic } from "../../services/haptics";
import { colors, radii, spacing } from "../../styles/theme";
import { hasAfterPhoto, isPhotoAccepted, listAreaPhotos } from "../../utils/cleanings";
import AppText from "../shared/AppText";
import AsyncButton from "../shared/AsyncButton";
import Footer from "../shared/Footer";
import Icon from "../shared/Icon";
import Row from "../shared/Row";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";
import Touchable from "../shared/Touchable";
import MissingPhotosSheet from "./MissingPhotosSheet";

const TOOLS = [
  { screen: "ReportHelper", icon: "alert-triangle", labelKey: "run.problem" },
  { screen: "LowSupplies", icon: "package", labelKey: "run.supplies" },
  { screen: "Purchases", icon: "shopping-bag", labelKey: "run.purchase" },
];

const RunFooter = ({ cleaning, onOpenCamera }) => {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const openSheet = useOpenSheet();
  const translateText = useTranslateText();
  const enqueueOperation = useEnqueueOperation(cleaning);

  const finishCleaning = async () => {
    const photos = listAreaPhotos(cleaning)
      .filter(isPhotoAccepted)
      .map(({ id, areaId, phase }) => ({ id, areaId, phase }));
    await enqueueOperation("finish", {
      finishedAt: new Date().toISOString(),
      photos,
      checklistUpdatedAt: cleaning.checklistUpdatedAt,
    });
    playSuccessHaptic();
  };

  const handleFinish = () => {
    const missingAreas = cleaning.areas.filter((area) => !hasAfterPhoto(area));
    if (missingAreas.length > 0) {
      return openSheet(MissingPhotosSheet, {
        areas: missingAreas.map(({ id, name }) => ({ id, name: translateText(name) })),
        onOpenCamera,
      });
    }
    const count = [...cleaning.todos, ...cleaning.areas.flatMap((area) => area.items)].filter(
      (item) => !item.done,
    ).length;
    if (count === 0) return finishCleaning();
    return openSheet(ConfirmSheet, {
      title: t("run.uncheckedTitle", { count }),
      message: t("run.uncheckedMessage"),
      confirmLabel: t("run.finishAnyway"),
      onConfirm: finishCleaning,
    });
  };

  return (
    <Footer>
      <Row gap={6} style={styles.row}>
        {TOOLS.map(({ screen, icon, labelKey }) => (
          <Touchable
            key={screen}
            onPress={() => openScreen(screen, { cleaningId: cleaning.id })}
            style={styles.tool}
          >
            <Icon name={icon} color={colors.neutral[700]} />
            <AppText variant="badge" color={colors.neutral[700]} maxFontSizeMultiplier={1.1}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        ))}
        <AsyncButton label={t("run.finish")} onPress={handleFinish} style={styles.finish} />
      </Row>
    </Footer>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  tool: {
    minWidth: 68,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.neutral[100],
  },
  finish: { flex: 1, paddingHorizontal: spacing.xs },
});

export default RunFooter;

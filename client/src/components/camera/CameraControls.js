import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTranslateText } from "../../hooks/translations";
import { colors, radii, spacing } from "../../styles/theme";
import Button from "../shared/Button";
import Column from "../shared/Column";
import Row from "../shared/Row";
import SegmentedControl from "../shared/SegmentedControl";
import TextLink from "../shared/TextLink";
import Touchable from "../shared/Touchable";
import ShotButton from "./ShotButton";

const CameraControls = ({
  areas,
  subject,
  lastPhoto,
  isBusy,
  onSubjectChange,
  onShutter,
  onOpenLastPhoto,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const translateText = useTranslateText();
  const nextArea = areas[areas.findIndex(({ id }) => id === subject.areaId) + 1];
  const phaseOptions = ["before", "after"].map((value) => ({
    value,
    label: t(`photos.phases.${value}`),
  }));

  const renderAreaButton = () =>
    nextArea ? (
      <Button
        variant="dark"
        isCompact
        icon="chevron-right"
        label={t("camera.nextArea", { name: translateText(nextArea.name) })}
        style={styles.nextArea}
        onPress={() => onSubjectChange({ areaId: nextArea.id })}
      />
    ) : (
      <Button
        variant="dark"
        isCompact
        label={t("camera.backToChecklist")}
        onPress={navigation.goBack}
      />
    );

  return (
    <Column gap={spacing.md} style={styles.controls}>
      {subject.areaId && (
        <View style={styles.phases}>
          <SegmentedControl
            label={t("camera.phase")}
            trackColor={colors.neutral[800]}
            options={phaseOptions}
            value={subject.phase}
            onChange={(phase) => onSubjectChange({ phase })}
          />
        </View>
      )}
      <Row>
        <Column isFlexible>
          {lastPhoto && <ShotButton photo={lastPhoto} onPress={onOpenLastPhoto} />}
        </Column>
        <Touchable
          aria-label={t("camera.takePhoto")}
          disabled={isBusy}
          onPress={onShutter}
          style={styles.shutter}
        >
          <View style={styles.shutterCenter}>
            {isBusy && <ActivityIndicator aria-hidden color={colors.neutral[900]} />}
          </View>
        </Touchable>
        <Column isFlexible style={styles.done}>
          <TextLink
            variant="strong"
            color={colors.primary[300]}
            label={t("common.done")}
            onPress={navigation.goBack}
          />
        </Column>
      </Row>
      {subject.areaId && renderAreaButton()}
    </Column>
  );
};

const styles = StyleSheet.create({
  controls: { padding: spacing.lg },
  phases: { alignSelf: "center" },
  shutter: {
    width: 84,
    height: 84,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: radii.pill,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  done: { alignItems: "flex-end" },
  nextArea: { flexDirection: "row-reverse" },
});

export default CameraControls;

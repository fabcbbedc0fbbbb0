import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../hooks/appContext";
import { usePendingAction, useRunAction } from "../../hooks/feedback";
import { useCurrentTime } from "../../hooks/formatter";
import { useOpenScreen } from "../../hooks/sessions";
import { useTranslateText } from "../../hooks/translations";
import { AppError } from "../../services/AppError";
import { playShutterHaptic } from "../../services/haptics";
import { colors, spacing } from "../../styles/theme";
import { listSubjectPhotos } from "../../utils/cleanings";
import { formatStampTime } from "../../utils/dates";
import DarkScreen from "../photos/DarkScreen";
import AppText from "../shared/AppText";
import IconButton from "../shared/IconButton";
import CameraControls from "./CameraControls";
import PhotoStrip from "./PhotoStrip";
import StampBar from "./StampBar";
import { useSavePhoto } from "./useSavePhoto";

const PhotoCapture = ({ cleaning, subject, onSubjectChange }) => {
  const { t } = useTranslation();
  const { CameraView } = useServices().camera;
  const translateText = useTranslateText();
  const runAction = useRunAction();
  const openScreen = useOpenScreen();
  const isFocused = useIsFocused();
  const currentTime = useCurrentTime();
  const savePhoto = useSavePhoto(cleaning);
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState("starting");
  const [isFlashOn, setIsFlashOn] = useState(false);
  // The camera is unmounted while another screen covers it.
  if (!isFocused && cameraState !== "starting") setCameraState("starting");

  const area = cleaning.areas.find(({ id }) => id === subject.areaId);
  const photos = listSubjectPhotos(cleaning, subject);
  const openViewer = (initialIndex) =>
    openScreen("PhotoViewer", { photos, initialIndex, editableCleaningId: cleaning.id });

  const [takePhoto, isSaving] = usePendingAction(() =>
    runAction(async () => {
      playShutterHaptic();
      const capture = await cameraRef.current.takePictureAsync({ quality: 0.9 }).catch(() => {
        throw new AppError("camera_failed");
      });
      await savePhoto(capture.uri, subject);
    }),
  );

  const flashButton = (
    <IconButton
      icon={isFlashOn ? "zap" : "zap-off"}
      color={colors.white}
      label={t(isFlashOn ? "camera.flashOff" : "camera.flashOn")}
      onPress={() => setIsFlashOn(!isFlashOn)}
    />
  );
  return (
    <DarkScreen
      title={area ? translateText(area.name) : t(`photos.phases.${subject.phase}`)}
      action={flashButton}
    >
      <View style={styles.viewfinder}>
        {isFocused && (
          <CameraView
            ref={cameraRef}
            facing="back"
            flash={isFlashOn ? "on" : "off"}
            responsiveOrientationWhenOrientationLocked
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setCameraState("ready")}
            onMountError={() => setCameraState("failed")}
          />
        )}
        <PhotoStrip photos={photos} onPress={openViewer} />
        {cameraState === "failed" && (
          <AppText color={colors.white} isCentered style={styles.failure}>
            {t("errors.camera_failed")}
          </AppText>
        )}
        <StampBar
          houseName={cleaning.houseName}
          timeText={formatStampTime(currentTime, cleaning.timezone)}
          fontSize={14}
        />
      </View>
      <CameraControls
        areas={cleaning.areas}
        subject={subject}
        lastPhoto={photos.at(-1)}
        isBusy={isSaving || cameraState === "starting"}
        onSubjectChange={onSubjectChange}
        onShutter={takePhoto}
        onOpenLastPhoto={() => openViewer(photos.length - 1)}
      />
    </DarkScreen>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.neutral[800],
  },
  failure: { padding: spacing.xxl },
});

export default PhotoCapture;

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAppContext } from "../../hooks/appContext";
import { useCleaning } from "../../hooks/cleanings";
import { useDescribeError } from "../../hooks/feedback";
import { useEnqueueOperation, usePhotoEntry } from "../../hooks/queue";
import { useOpenSheet } from "../../hooks/sheets";
import { colors, spacing } from "../../styles/theme";
import AppText from "../shared/AppText";
import AsyncButton from "../shared/AsyncButton";
import Button from "../shared/Button";
import Column from "../shared/Column";
import EqualColumns from "../shared/EqualColumns";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";
import UploadStateLabel from "./UploadStateLabel";

const PhotoActions = ({ cleaningId, photoId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queue } = useAppContext();
  const openSheet = useOpenSheet();
  const describeError = useDescribeError();
  const enqueueOperation = useEnqueueOperation(useCleaning(cleaningId).data);
  const entry = usePhotoEntry(photoId);
  const hasFailed = entry?.state === "failed";

  const removePhoto = async () => {
    await enqueueOperation("photoRemoval", { id: photoId });
    navigation.goBack();
  };
  const confirmRemoval = () =>
    openSheet(ConfirmSheet, {
      title: t("photos.removeTitle"),
      message: t("photos.removeMessage"),
      confirmLabel: t("photos.remove"),
      isDestructive: true,
      onConfirm: removePhoto,
    });

  return (
    <Column gap={spacing.md} style={styles.actions}>
      <UploadStateLabel uploadState={entry?.state} style={styles.state} />
      {hasFailed && (
        <AppText variant="detail" color={colors.white} isCentered>
          {describeError({ code: entry.errorCode })}
        </AppText>
      )}
      <EqualColumns>
        <Button variant="dark" icon="trash-2" label={t("photos.remove")} onPress={confirmRemoval} />
        {hasFailed && (
          <AsyncButton label={t("common.retry")} onPress={() => queue.retryEntry(entry)} />
        )}
      </EqualColumns>
    </Column>
  );
};

const styles = StyleSheet.create({
  actions: { padding: spacing.lg },
  state: { alignSelf: "center" },
});

export default PhotoActions;

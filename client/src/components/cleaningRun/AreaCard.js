import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTranslateText } from "../../hooks/translations";
import { spacing } from "../../styles/theme";
import { hasAfterPhoto } from "../../utils/cleanings";
import AreaHeader from "../cleanings/AreaHeader";
import AddPhotoTile from "../photos/AddPhotoTile";
import PhotoGrid from "../photos/PhotoGrid";
import CheckRow from "../shared/CheckRow";
import RowGroup from "../shared/RowGroup";

/** The current area opens by itself. None closes by itself, so nothing moves under a finger. */
const AreaCard = ({ area, cleaningId, timeZone, isCurrent, actions }) => {
  const { t } = useTranslation();
  const translateText = useTranslateText();
  // Null until the area has been current or the cleaner has toggled it.
  const [isExpanded, setIsExpanded] = useState(null);
  if (isCurrent && isExpanded === null) setIsExpanded(true);

  const isPhotographed = hasAfterPhoto(area);
  const isComplete = isPhotographed && area.items.every((item) => item.done);
  const remainingWorkIcon = isPhotographed ? "list" : "camera";
  const hasBeforePhoto = area.photos.some((photo) => photo.phase === "before");

  return (
    <RowGroup role="group" aria-label={translateText(area.name)}>
      <AreaHeader
        area={area}
        icon={isComplete ? "check-circle" : remainingWorkIcon}
        tone={isComplete ? "success" : "warning"}
        isExpanded={Boolean(isExpanded)}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        area.items.map(({ id, text, done }) => (
          <CheckRow
            key={id}
            label={translateText(text)}
            isChecked={done}
            onChange={(isDone) => actions.setTick(id, isDone)}
          />
        ))}
      {isExpanded && (
        <View style={styles.photos}>
          <PhotoGrid photos={area.photos} timeZone={timeZone} editableCleaningId={cleaningId}>
            {!hasBeforePhoto && !isPhotographed && (
              <AddPhotoTile
                isSecondary
                label={t("run.beforePhoto")}
                onPress={() => actions.openCamera(area.id, "before")}
              />
            )}
            <AddPhotoTile
              isSecondary={isPhotographed}
              label={t(isPhotographed ? "photos.addAnother" : "run.afterPhoto")}
              onPress={() => actions.openCamera(area.id, "after")}
            />
          </PhotoGrid>
        </View>
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  photos: { padding: spacing.md },
});

export default memo(AreaCard);

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { joinDetails } from "../../utils/text";
import Column from "../shared/Column";
import DarkScreen from "./DarkScreen";
import PhotoActions from "./PhotoActions";
import ZoomablePhoto from "./ZoomablePhoto";

/** With `editableCleaningId`, the cleaner can retry or remove the photo in view. */
const PhotoViewerScreen = ({
  route: {
    params: { photos, initialIndex = 0, editableCleaningId },
  },
}) => {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const photo = photos[index];
  const position =
    photos.length > 1 && t("common.countOfTotal", { doneCount: index + 1, total: photos.length });

  const handleScroll = ({ nativeEvent }) => {
    const pageIndex = Math.round(nativeEvent.contentOffset.x / pageSize.width);
    if (photos[pageIndex]) setIndex(pageIndex);
  };

  return (
    <DarkScreen title={joinDetails(t(`photos.phases.${photo.phase}`), position)}>
      <Column
        isFlexible
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
      >
        {pageSize && (
          <FlatList
            data={photos}
            horizontal
            pagingEnabled
            tabIndex={0}
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            initialScrollIndex={initialIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_photos, pageIndex) => ({
              index: pageIndex,
              length: pageSize.width,
              offset: pageSize.width * pageIndex,
            })}
            onScroll={handleScroll}
            renderItem={({ item }) => (
              <ZoomablePhoto
                photo={item}
                size={pageSize}
                isZoomed={isZoomed}
                onZoomChange={setIsZoomed}
              />
            )}
          />
        )}
      </Column>
      {editableCleaningId && <PhotoActions cleaningId={editableCleaningId} photoId={photo.id} />}
    </DarkScreen>
  );
};

export default PhotoViewerScreen;

import { useTranslation } from "react-i18next";

import Avatar from "../shared/Avatar";
import ListRow from "../shared/ListRow";
import RowGroup from "../shared/RowGroup";
import Sheet from "../shared/sheets/Sheet";

const MissingPhotosSheet = ({ areas, onOpenCamera, onClose }) => {
  const { t } = useTranslation();
  const openCamera = (areaId) => {
    onClose();
    onOpenCamera(areaId, "after");
  };
  return (
    <Sheet
      title={t("run.missingTitle", { count: areas.length })}
      message={t("run.missingMessage")}
      onClose={onClose}
    >
      <RowGroup>
        {areas.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Avatar icon="camera" tone="warning" />}
            title={name}
            onPress={() => openCamera(id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default MissingPhotosSheet;

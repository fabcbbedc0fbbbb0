import { useTranslation } from "react-i18next";

import { useCleaning } from "../../hooks/cleanings";
import QueryBoundary from "../shared/QueryBoundary";
import CameraPermissionGate from "./CameraPermissionGate";
import PhotoCapture from "./PhotoCapture";

/** `params` name the photo's subject: `phase`, and `areaId`, `reportId` or `purchaseId`. */
const CameraScreen = ({
  navigation,
  route: {
    params: { cleaningId, phase, areaId, reportId, purchaseId },
  },
}) => {
  const { t } = useTranslation();
  const query = useCleaning(cleaningId);
  return (
    <CameraPermissionGate title={t("camera.title")}>
      <QueryBoundary query={query}>
        {(cleaning) => (
          <PhotoCapture
            cleaning={cleaning}
            subject={{ phase, areaId, reportId, purchaseId }}
            onSubjectChange={navigation.setParams}
          />
        )}
      </QueryBoundary>
    </CameraPermissionGate>
  );
};

export default CameraScreen;

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { useTranslateText } from "../../hooks/translations";
import { toggleValue } from "../../utils/collections";
import { getReportTitle } from "../../utils/reports";
import { joinDetails } from "../../utils/text";
import PhotoTile from "../photos/PhotoTile";
import TileGrid from "../photos/TileGrid";
import ReportAvatar from "../reports/ReportAvatar";
import { useDescribeArea } from "../reports/useDescribeArea";
import AppText from "../shared/AppText";
import AsyncButton from "../shared/AsyncButton";
import Banner from "../shared/Banner";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import Checkbox from "../shared/Checkbox";
import Column from "../shared/Column";
import EqualColumns from "../shared/EqualColumns";
import Footer from "../shared/Footer";
import ProgressBar from "../shared/ProgressBar";
import Row from "../shared/Row";
import ScrollContent from "../shared/ScrollContent";
import SectionTitle from "../shared/SectionTitle";
import ClaimDeadlineBadge from "./ClaimDeadlineBadge";
import { useShareClaimKit } from "./useShareClaimKit";

const ClaimKitBuilder = ({ kit, onRefresh }) => {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatter();
  const translateText = useTranslateText();
  const describeArea = useDescribeArea();
  // The owner's changes to the preselection, so that a photo that arrives later is preselected too.
  const [toggledIds, setToggledIds] = useState([]);
  const isSelected = ({ id }) => kit.preselectedPhotoIds.includes(id) !== toggledIds.includes(id);
  const { report } = kit;
  const { progress, sharePdf, shareZip } = useShareClaimKit({
    ...kit,
    beforePhotos: kit.beforePhotos.filter(isSelected),
    afterPhotos: kit.afterPhotos.filter(isSelected),
  });

  const renderSide = (side, photos) => (
    <>
      <Column>
        <SectionTitle title={t(`photos.phases.${side}`)} />
        <AppText variant="detail">{t(`claimKit.${side}Caption`)}</AppText>
      </Column>
      {photos.length === 0 && (
        <Banner tone="warning" icon="image" message={t(`claimKit.${side}Missing`)} />
      )}
      <TileGrid>
        {photos.map((photo) => (
          <PhotoTile
            key={photo.id}
            role="checkbox"
            aria-checked={isSelected(photo)}
            photo={photo}
            label={joinDetails(
              formatShortDate(photo.takenAt, report.timezone),
              formatTime(photo.takenAt, report.timezone),
            )}
            corner={<Checkbox isChecked={isSelected(photo)} />}
            onPress={() => setToggledIds(toggleValue(toggledIds, photo.id))}
          />
        ))}
      </TileGrid>
    </>
  );

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <Card>
          <CardHeader
            leading={<ReportAvatar report={report} />}
            title={getReportTitle(translateText(report.description))}
            subtitle={joinDetails(describeArea(report.area), kit.providerName, kit.reservationCode)}
          />
          <Row>
            <ClaimDeadlineBadge report={report} />
          </Row>
          <AppText variant="detail">{t("claimKit.deadlineHint")}</AppText>
        </Card>
        {kit.pendingPhotoCount > 0 && (
          <Banner
            tone="warning"
            icon="upload-cloud"
            title={t("claimKit.pendingPhotos", { count: kit.pendingPhotoCount })}
            message={t("photos.receivedMessage")}
          />
        )}
        {renderSide("before", kit.beforePhotos)}
        {renderSide("after", kit.afterPhotos)}
      </ScrollContent>
      {progress && <ProgressBar label={t("claimKit.building")} {...progress} />}
      <Footer>
        {progress && (
          <AppText variant="detail" isCentered>
            {t("claimKit.building")}
          </AppText>
        )}
        <EqualColumns>
          <AsyncButton
            variant="secondary"
            icon="archive"
            label={t("claimKit.shareZip")}
            onPress={shareZip}
          />
          <AsyncButton icon="file-text" label={t("claimKit.sharePdf")} onPress={sharePdf} />
        </EqualColumns>
      </Footer>
    </>
  );
};

export default ClaimKitBuilder;

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useHouseCleanings, usePastCleanings } from "../../hooks/cleanings";
import { useHouseCard } from "../../hooks/houses";
import { useOpenSheet } from "../../hooks/sheets";
import { spacing } from "../../styles/theme";
import AddCleaningSheet from "../cleanings/AddCleaningSheet";
import CleaningRow from "../cleanings/CleaningRow";
import Button from "../shared/Button";
import Column from "../shared/Column";
import EmptyState from "../shared/EmptyState";
import EqualColumns from "../shared/EqualColumns";
import Footer from "../shared/Footer";
import QueryList from "../shared/QueryList";
import SegmentedControl from "../shared/SegmentedControl";
import OpenReports from "./OpenReports";

const CleaningsTab = ({
  navigation,
  route: {
    params: { houseId },
  },
}) => {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const house = useHouseCard(houseId);
  const [period, setPeriod] = useState("upcoming");
  const queries = { upcoming: useHouseCleanings(houseId), past: usePastCleanings(houseId) };
  const periodOptions = Object.keys(queries).map((value) => ({
    value,
    label: t(`houseDetail.${value}.label`),
  }));
  const openReports =
    period === "upcoming" && house?.openReportCount > 0 ? <OpenReports houseId={houseId} /> : null;

  return (
    <>
      <View style={styles.periods}>
        <SegmentedControl
          label={t("houseDetail.tabs.Cleanings")}
          options={periodOptions}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <Column isFlexible>
        <QueryList
          key={period}
          query={queries[period]}
          isGrouped
          header={openReports}
          renderItem={(cleaning) => (
            <CleaningRow
              cleaning={cleaning}
              onPress={() => navigation.navigate("CleaningReview", { cleaningId: cleaning.id })}
            />
          )}
          empty={
            <>
              {openReports}
              <EmptyState
                icon="calendar"
                title={t(`houseDetail.${period}.emptyTitle`)}
                message={t(`houseDetail.${period}.emptyMessage`)}
              />
            </>
          }
        />
      </Column>
      {house && (
        <Footer>
          <EqualColumns>
            <Button
              variant="secondary"
              isCompact
              icon={house.failingConnectionCount > 0 ? "alert-circle" : "calendar"}
              label={t("calendars.title")}
              onPress={() => navigation.navigate("Calendars", { houseId })}
            />
            <Button
              isCompact
              icon="plus"
              label={t("cleanings.add")}
              onPress={() => openSheet(AddCleaningSheet, { house })}
            />
          </EqualColumns>
        </Footer>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  periods: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});

export default CleaningsTab;

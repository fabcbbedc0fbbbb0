import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatMoney } from "../../hooks/formatter";
import { countDone, listAreaPhotos } from "../../utils/cleanings";
import AppText from "../shared/AppText";
import Row from "../shared/Row";

const CleaningStats = ({ cleaning }) => {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const items = cleaning.areas.flatMap((area) => area.items);
  const stats = [
    [t("cleanings.checklist"), `${countDone(items)}/${items.length}`],
    [t("photos.title"), listAreaPhotos(cleaning).length],
    [t("cleanings.fee"), formatMoney(cleaning.feeCents)],
  ];
  return (
    <Row isWrapping>
      {stats.map(([label, value]) => (
        <View key={label} style={styles.stat}>
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
});

export default CleaningStats;

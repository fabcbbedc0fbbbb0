import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { fonts } from "../../styles/theme";
import Avatar from "../shared/Avatar";
import Button from "../shared/Button";
import EmptyState from "../shared/EmptyState";
import ListRow from "../shared/ListRow";
import RowGroup from "../shared/RowGroup";

const STEPS = ["name", "calendar", "cleaner"];

const NoHouses = ({ onAdd }) => {
  const { t } = useTranslation();
  return (
    <EmptyState icon="home" title={t("houses.emptyTitle")} message={t("houses.emptyMessage")}>
      <RowGroup>
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            leading={<Avatar name={String(index + 1)} size={28} />}
            title={t(`houses.steps.${step}`)}
            titleStyle={styles.step}
          />
        ))}
      </RowGroup>
      <Button icon="plus" label={t("houses.add")} onPress={onAdd} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  step: { fontFamily: fonts.medium },
});

export default NoHouses;

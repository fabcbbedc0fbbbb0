import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/appContext";
import { useRunAction } from "../../hooks/feedback";
import { useHouses } from "../../hooks/houses";
import { useOpenSheet } from "../../hooks/sheets";
import { useSupplyFlags } from "../../hooks/supplies";
import { spacing } from "../../styles/theme";
import { groupItems } from "../../utils/collections";
import { findTranslation } from "../../utils/text";
import Button from "../shared/Button";
import Column from "../shared/Column";
import EmptyState from "../shared/EmptyState";
import IconButton from "../shared/IconButton";
import QueryList from "../shared/QueryList";
import RowGroup from "../shared/RowGroup";
import Screen from "../shared/Screen";
import SectionTitle from "../shared/SectionTitle";
import TabHeader from "../shared/TabHeader";
import TranslationToggle from "../shared/TranslationToggle";
import AddSupplySheet from "./AddSupplySheet";
import ShoppingRow from "./ShoppingRow";

const isNeeded = (flag) => flag.state === "needed";

const groupByHouse = (flags) => groupItems(flags, (flag) => flag.houseId);

const formatListText = ({ items, translations }) =>
  groupByHouse(items.filter(isNeeded))
    .map((group) =>
      [
        group.items[0].houseName,
        ...group.items.map(({ item }) => `- ${findTranslation(translations, item)}`),
      ].join("\n"),
    )
    .join("\n\n");

const ShoppingScreen = () => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const query = useSupplyFlags();
  const houses = useHouses().data ?? [];
  const count = query.data?.items.filter(isNeeded).length;
  const addItem = () => openSheet(AddSupplySheet, { houses });

  const header = (
    <TabHeader
      overline={query.data && t("supplies.neededCount", { count })}
      title={t("supplies.shoppingList")}
    >
      {count > 0 && (
        <IconButton
          isOnDark
          icon="share"
          label={t("supplies.share")}
          onPress={() => runAction(() => sharing.shareText(formatListText(query.data)))}
        />
      )}
      {houses.length > 0 && (
        <IconButton isOnDark icon="plus" label={t("supplies.add")} onPress={addItem} />
      )}
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <QueryList
        query={query}
        getItems={({ items }) => groupByHouse(items)}
        renderItem={({ items }) => (
          <Column gap={spacing.md}>
            <SectionTitle title={items[0].houseName} />
            <RowGroup>
              {items.map((flag) => (
                <ShoppingRow key={flag.id} flag={flag} />
              ))}
            </RowGroup>
          </Column>
        )}
        footer={<TranslationToggle />}
        empty={
          <EmptyState
            icon="shopping-cart"
            title={t("supplies.emptyTitle")}
            message={t("supplies.emptyMessage")}
          >
            {houses.length > 0 && (
              <Button icon="plus" label={t("supplies.add")} onPress={addItem} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default ShoppingScreen;

import { useTranslation } from "react-i18next";

import { useCleaners } from "../../hooks/cleaners";
import { useHouseCard } from "../../hooks/houses";
import ChooseCleanerButton from "../cleaners/ChooseCleanerButton";
import CleanerCard from "../cleaners/CleanerCard";
import Banner from "../shared/Banner";
import Column from "../shared/Column";
import EmptyState from "../shared/EmptyState";
import Footer from "../shared/Footer";
import QueryList from "../shared/QueryList";

const HouseCleanersTab = ({
  route: {
    params: { houseId },
  },
}) => {
  const { t } = useTranslation();
  const house = useHouseCard(houseId);
  const query = useCleaners();
  const getDefaultCleaner = (cleaners) =>
    cleaners.filter(({ id }) => id === house?.defaultCleanerId);

  return (
    <>
      <Column isFlexible>
        <QueryList
          query={query}
          getItems={getDefaultCleaner}
          skeleton={{ cardCount: 1 }}
          header={
            <Banner
              icon="user-check"
              title={t("cleaners.defaultCleaner")}
              message={t("cleaners.defaultMessage")}
            />
          }
          renderItem={(cleaner) => <CleanerCard cleaner={cleaner} />}
          empty={
            <EmptyState
              icon="user-x"
              title={t("cleaners.noDefaultTitle")}
              message={t("cleaners.defaultMessage")}
            />
          }
        />
      </Column>
      {house && (
        <Footer>
          <ChooseCleanerButton house={house} />
        </Footer>
      )}
    </>
  );
};

export default HouseCleanersTab;

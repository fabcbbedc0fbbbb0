import { useTranslation } from "react-i18next";

import Button from "./Button";

const NextPageIndicator = ({ query }) => {
  const { t } = useTranslation();
  return (
    <Button
      variant="plain"
      isCompact
      label={t("common.loadMore")}
      isPending={query.isFetching}
      onPress={query.fetchNextPage}
    />
  );
};

export default NextPageIndicator;

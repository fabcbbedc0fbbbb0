import { useTranslation } from "react-i18next";

import { useCleaners } from "../../hooks/cleaners";
import { removeById } from "../../utils/collections";
import Avatar from "../shared/Avatar";
import ChoiceField from "../shared/forms/ChoiceField";
import OptionList from "../shared/OptionList";
import QueryBoundary from "../shared/QueryBoundary";

/** A choice among the owner's cleaners, or nobody (null). */
const CleanerField = ({ name = "cleanerId", label, excludedId }) => {
  const { t } = useTranslation();
  const buildOptions = (cleaners) => [
    ...removeById(cleaners, excludedId).map(({ id, displayName, hasActiveLink }) => ({
      value: id,
      label: displayName,
      detail: !hasActiveLink && t("cleaners.noLink"),
      leading: <Avatar name={displayName} size={36} />,
    })),
    {
      value: null,
      label: t("cleaners.nobody"),
      leading: <Avatar icon="user-x" tone="neutral" size={36} />,
    },
  ];
  return (
    <QueryBoundary query={useCleaners()} skeleton={{ cardCount: 1 }}>
      {(cleaners) => (
        <ChoiceField
          name={name}
          label={label ?? t("cleaners.who")}
          control={OptionList}
          options={buildOptions(cleaners)}
        />
      )}
    </QueryBoundary>
  );
};

export default CleanerField;

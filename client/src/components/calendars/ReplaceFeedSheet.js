import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useReplaceFeedUrl } from "../../hooks/calendars";
import FormSheet from "../shared/sheets/FormSheet";
import FeedUrlFields from "./FeedUrlFields";

const ReplaceFeedSheet = ({ connection, onClose }) => {
  const { t } = useTranslation();
  const replaceFeedUrl = useReplaceFeedUrl();
  const form = useForm({ defaultValues: { id: connection.id, feedUrl: "" } });
  return (
    <FormSheet
      title={t("calendars.replace")}
      form={form}
      onSubmit={replaceFeedUrl}
      onClose={onClose}
    >
      <FeedUrlFields providerName={connection.providerName} />
    </FormSheet>
  );
};

export default ReplaceFeedSheet;

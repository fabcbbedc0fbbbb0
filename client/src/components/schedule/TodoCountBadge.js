import { useTranslation } from "react-i18next";

import Badge from "../shared/Badge";

const TodoCountBadge = ({ count }) => {
  const { t } = useTranslation();
  return (
    count > 0 && <Badge tone="primary" icon="list" label={t("schedule.todoCount", { count })} />
  );
};

export default TodoCountBadge;

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession, useSessions } from "../../hooks/sessions";
import FilterChips from "./FilterChips";
import SessionProvider from "./SessionProvider";

/** Renders `children` in one owner's session, below a choice of owner when there are several. */
const OwnerSwitcher = ({ children }) => {
  const { t } = useTranslation();
  const sessions = useSessions();
  const [selectedId, setSelectedId] = useState(useSession().id);
  const sessionId = (sessions.find(({ id }) => id === selectedId) ?? sessions[0]).id;
  const options = sessions.map(({ id, profile }) => ({ value: id, label: profile.ownerName }));
  return (
    <>
      {sessions.length > 1 && (
        <FilterChips
          label={t("common.owner")}
          options={options}
          value={sessionId}
          onChange={setSelectedId}
        />
      )}
      <SessionProvider key={sessionId} sessionId={sessionId}>
        {children}
      </SessionProvider>
    </>
  );
};

export default OwnerSwitcher;

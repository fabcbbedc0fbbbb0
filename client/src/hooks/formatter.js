import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppContext } from "./appContext";
import { useSession } from "./sessions";

export const useFormatter = () => useAppContext().formatters[useTranslation().i18n.language];

/** Formats cents in the currency of the session's owner. */
export const useFormatMoney = () => {
  const { currency } = useSession().profile;
  const { formatMoney } = useFormatter();
  return (cents) => formatMoney(cents, currency);
};

/** Renders the caller again every minute, so that "today" and "4 min ago" stay true. */
export const useCurrentTime = () => {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 60_000);
    return () => clearInterval(timer);
  }, []);
  return currentTime;
};

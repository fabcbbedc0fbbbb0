import { useLiveUpdates } from "../hooks/liveUpdates";
import { useProfileSync } from "../hooks/profile";
import { usePushRegistration } from "../hooks/push";
import { useOfflinePrefetch } from "../hooks/schedule";
import { useIsOwner } from "../hooks/sessions";

const CleanerEffects = () => {
  useOfflinePrefetch();
  return null;
};

/** What runs for as long as a session exists, whatever screen is open. */
const SessionEffects = () => {
  useLiveUpdates();
  useProfileSync();
  usePushRegistration();
  return useIsOwner() ? null : <CleanerEffects />;
};

export default SessionEffects;

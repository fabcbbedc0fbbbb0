import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useState } from "react";

import StampHost from "../components/camera/StampHost";
import SessionProvider from "../components/shared/SessionProvider";
import SheetHost from "../components/shared/sheets/SheetHost";
import { useServices } from "../hooks/appContext";
import { useSessions } from "../hooks/sessions";
import { colors } from "../styles/theme";
import ExternalNavigation from "./ExternalNavigation";
import RootStack from "./RootStack";
import SessionEffects from "./SessionEffects";

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary[700],
    background: colors.neutral[50],
    card: colors.white,
    text: colors.neutral[900],
    border: colors.neutral[200],
    notification: colors.danger[600],
  },
};

const RootNavigator = () => {
  const { crashReporter } = useServices();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const sessions = useSessions();
  const role = sessions[0]?.role ?? "anonymous";

  useEffect(() => {
    crashReporter.setRole(role);
  }, [crashReporter, role]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <StampHost>
        <SheetHost>
          <RootStack role={role} />
        </SheetHost>
      </StampHost>
      {isReady && <ExternalNavigation navigationRef={navigationRef} />}
      {sessions.map(({ id }) => (
        <SessionProvider key={id} sessionId={id}>
          <SessionEffects />
        </SessionProvider>
      ))}
    </NavigationContainer>
  );
};

export default RootNavigator;

import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";

import CleanerEntryScreen from "../components/auth/CleanerEntryScreen";
import IconButton from "../components/shared/IconButton";
import SessionProvider from "../components/shared/SessionProvider";
import { useSessionState } from "../hooks/sessions";
import { SCREENS_BY_ROLE, SCREENS_WITHOUT_HEADER } from "./stackScreens";

const Stack = createNativeStackNavigator();

/**
 * A screen works in the session of `params.sessionId`, or in the first one. A notification can
 * point an open screen at another cleaning, and the key then resets the screen's state.
 */
const renderInSession = ({ route: { params }, children }) => (
  <SessionProvider key={params?.cleaningId} sessionId={params?.sessionId}>
    {children}
  </SessionProvider>
);

const RootStack = ({ role }) => {
  const { t } = useTranslation();
  const endedSessionCount = useSessionState((state) => state.endedSessionCount);
  const [[homeName, HomeScreen], ...pushedScreens] = Object.entries(SCREENS_BY_ROLE[role]);
  const layout = role === "anonymous" ? undefined : renderInSession;

  const getScreenOptions = ({ route, navigation }) => ({
    title: "",
    headerShown: !SCREENS_WITHOUT_HEADER.includes(route.name),
    // A back gesture from anywhere would compete with panning a zoomed photo.
    fullScreenGestureEnabled: route.name === "PhotoViewer" ? false : undefined,
    headerTitleAlign: "left",
    headerBackVisible: false,
    headerLeft: () => (
      <IconButton
        icon="chevron-left"
        size={26}
        label={t("common.back")}
        onPress={() => navigation.goBack()}
      />
    ),
  });

  // A change of `navigationKey` closes those screens, so that none outlives its session.
  return (
    <Stack.Navigator screenOptions={getScreenOptions}>
      <Stack.Screen name={homeName} component={HomeScreen} layout={layout} />
      <Stack.Group navigationKey={String(endedSessionCount)}>
        {pushedScreens.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} layout={layout} />
        ))}
      </Stack.Group>
      <Stack.Screen name="CleanerEntry" navigationKey={role} component={CleanerEntryScreen} />
    </Stack.Navigator>
  );
};

export default RootStack;

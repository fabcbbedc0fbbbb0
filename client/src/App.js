import { QueryClientProvider } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import CrashScreen from "./components/shared/CrashScreen";
import ErrorBoundary from "./components/shared/ErrorBoundary";
import ToastHost from "./components/shared/ToastHost";
import { AppContext } from "./hooks/appContext";
import RootNavigator from "./navigation/RootNavigator";
import { createAppContext } from "./stores/createAppContext";
import { fontAssets } from "./styles/fontAssets";

preventAutoHideAsync();

/** `services` holds everything that touches the device. See createDeviceServices.js. */
const App = ({ services }) => {
  const [context] = useState(() => createAppContext(services));
  const [loadState, setLoadState] = useState("loading");

  useEffect(() => {
    if (loadState === "loaded") return context.startListeners();
    if (loadState === "failed") return undefined;

    const handleFailure = (error) => {
      services.crashReporter.recordError(error);
      setLoadState("failed");
    };
    Promise.all([loadAsync(fontAssets), context.loadState()])
      .then(() => setLoadState("loaded"), handleFailure)
      .then(hideAsync);
    return undefined;
  }, [context, services, loadState]);

  return (
    <AppContext value={context}>
      <I18nextProvider i18n={context.i18n}>
        <QueryClientProvider client={context.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar style="dark" />
              <ErrorBoundary onError={services.crashReporter.recordError}>
                {loadState === "loaded" && <RootNavigator />}
                {loadState === "failed" && (
                  <CrashScreen onRestart={() => setLoadState("loading")} />
                )}
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </AppContext>
  );
};

export default App;

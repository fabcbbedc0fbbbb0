import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";

import SessionProvider from "../../src/components/shared/SessionProvider";
import { AppContext } from "../../src/hooks/appContext";
import { useCleaning } from "../../src/hooks/cleanings";
import { useEnqueueOperation, useEnqueuePhoto } from "../../src/hooks/queue";
import { useSchedule } from "../../src/hooks/schedule";
import { useSessions } from "../../src/hooks/sessions";
import SessionEffects from "../../src/navigation/SessionEffects";
import { createAppContext } from "../../src/stores/createAppContext";
import { createFakePhone } from "./fakePhone";
import { createFakeServer } from "./fakeServer";
import { CLEANER_ID, CLEANING_ID, HOUSE_NAME } from "./records";
import { runAndSettle } from "./time";

const AllSessionEffects = () =>
  useSessions().map(({ id }) => (
    <SessionProvider key={id} sessionId={id}>
      <SessionEffects />
    </SessionProvider>
  ));

const Providers = ({ context, effects, children }) => (
  <AppContext value={context}>
    <I18nextProvider i18n={context.i18n}>
      <QueryClientProvider client={context.queryClient}>
        <SessionProvider>{children}</SessionProvider>
        {effects}
      </QueryClientProvider>
    </I18nextProvider>
  </AppContext>
);

const useCleanerScreens = () => {
  const cleaning = { id: CLEANING_ID, houseName: HOUSE_NAME };
  return {
    schedule: useSchedule().data,
    cleaning: useCleaning(CLEANING_ID).data,
    enqueueOperation: useEnqueueOperation(cleaning),
    enqueuePhoto: useEnqueuePhoto(cleaning),
  };
};

/** The app without its views: the hooks of the Schedule and of the Cleaning Run, always mounted. */
export const launchHeadlessApp = async (phone) => {
  let hooks;
  let stopListeners;

  const mountHook = (useHook, effects) => {
    const { context } = app;
    return renderHook(useHook, {
      wrapper: (props) => <Providers context={context} effects={effects} {...props} />,
    });
  };

  const app = {
    launch: async () => {
      app.context = createAppContext(phone.createServices());
      await app.context.loadState();
      hooks = mountHook(useCleanerScreens, <AllSessionEffects />);
      stopListeners = await runAndSettle(app.context.startListeners);
    },

    kill: () => {
      phone.killApp();
      hooks.unmount();
      stopListeners();
    },

    restart: () => {
      app.kill();
      return app.launch();
    },

    /** Mounts a further hook in the first session, and returns its `result`. */
    mountHook: async (useHook) => {
      const { result } = mountHook(useHook);
      return runAndSettle(() => result);
    },

    getSchedule: () => hooks.result.current.schedule,
    getCleaning: () => hooks.result.current.cleaning,
    listEntries: () => app.context.queueStore.getState().entries,
    listSessionIds: () => app.context.sessionStore.getState().sessions.map(({ id }) => id),

    setOnline: (isOnline) => runAndSettle(() => phone.setOnline(isOnline)),

    openLink: (linkToken) =>
      runAndSettle(() => app.context.sessionActions.openCleanerLink(linkToken)),

    enqueueOperation: (type, payload) =>
      runAndSettle(() => hooks.result.current.enqueueOperation(type, payload)),

    setTick: (itemId, done = true) => app.enqueueOperation("tick", { itemId, done }),

    /** Queues an after photo whose file holds the text `content`. */
    takePhoto: (content, areaId = "kitchen") =>
      runAndSettle(() =>
        hooks.result.current.enqueuePhoto(phone.disk.createTemporaryFile(content), {
          phase: "after",
          areaId,
          takenAt: new Date().toISOString(),
          stampText: HOUSE_NAME,
        }),
      ),

    finishCleaning: () =>
      app.enqueueOperation("finish", {
        finishedAt: new Date().toISOString(),
        photos: app.getCleaning().photos.map(({ id, areaId, phase }) => ({ id, areaId, phase })),
      }),
  };
  await app.launch();
  return app;
};

/** A headless app whose cleaner has signed in. `records` go to `createFakeServer`. */
export const setUpCleaner = async (records) => {
  const server = createFakeServer(records);
  const phone = createFakePhone(server);
  const app = await launchHeadlessApp(phone);
  await app.openLink(server.createLink(CLEANER_ID));
  return { server, phone, app };
};

/** `setUpCleaner`, after which the phone loses its connection. */
export const setUpOfflineCleaner = async (records) => {
  const setup = await setUpCleaner(records);
  await setup.app.setOnline(false);
  return setup;
};

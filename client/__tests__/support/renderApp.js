import { fireEvent, render, screen } from "@testing-library/react-native";

import App from "../../src/App";
import { createAppContext } from "../../src/stores/createAppContext";
import { createFakePhone } from "./fakePhone";
import { createFakeServer } from "./fakeServer";
import { buildCleaning, CLEANER_ID } from "./records";
import { runAndSettle } from "./time";
import { t } from "./translations";

export const renderApp = async (phone, extraServices) => {
  render(<App services={{ ...phone.createServices(), ...extraServices }} />);
  await runAndSettle(() => {});
};

export const restartApp = (phone) => {
  phone.killApp();
  screen.unmount();
  return renderApp(phone);
};

/** A phone that stores a cleaner's session. `records` go to `createFakeServer`. */
export const setUpSignedInPhone = async (records) => {
  const server = createFakeServer(records);
  const phone = createFakePhone(server);
  const { sessionActions } = createAppContext(phone.createServices());
  await sessionActions.openCleanerLink(server.createLink(CLEANER_ID));
  return { server, phone };
};

/** Renders the whole app, on the Schedule of a signed-in cleaner. */
export const renderCleanerApp = async (records) => {
  const setup = await setUpSignedInPhone(records);
  await renderApp(setup.phone);
  return setup;
};

export const pressElement = (role, name) => {
  const element = screen.getByRole(role, { name });
  return runAndSettle(() => {
    fireEvent.press(element);
  });
};

export const pressButton = (name) => pressElement("button", name);

/** Renders the whole app and opens the Cleaning Run. `overrides` go to `buildCleaning`. */
export const openCleaningRun = async (overrides) => {
  const setup = await renderCleanerApp({ cleanings: [buildCleaning(overrides)] });
  await pressButton(t("schedule.start"));
  return setup;
};

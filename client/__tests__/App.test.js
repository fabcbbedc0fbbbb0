import { screen } from "@testing-library/react-native";

import { dropRequest } from "./support/interceptors";
import { listDoneItemIds } from "./support/records";
import {
  openCleaningRun,
  pressButton,
  pressElement,
  renderApp,
  setUpSignedInPhone,
} from "./support/renderApp";
import { advanceTime, runAndSettle } from "./support/time";
import { t } from "./support/translations";

describe("a render error", () => {
  /** A cleaning without `reminders` makes the Cleaning Run throw. */
  const causeRenderError = async (server) => {
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, "error").mockImplementation(() => {});
    server.cleaning.reminders = null;
    await runAndSettle(() => server.publishChange("reminders"));
    consoleSpy.mockRestore();
  };

  test("shows the crash screen and is reported", async () => {
    const { server, phone } = await openCleaningRun();

    await causeRenderError(server);

    expect(screen.getByText(t("crash.title"))).toBeOnTheScreen();
    expect(phone.recordError.mock.calls).toEqual([[expect.any(TypeError)]]);
  });

  test("is recovered from by reopening the app's screens", async () => {
    const { server } = await openCleaningRun();
    await causeRenderError(server);

    await pressButton(t("crash.restart"));

    expect(screen.getByRole("button", { name: t("schedule.start") })).toBeOnTheScreen();
  });

  test("does not stop the queue", async () => {
    const { server } = await openCleaningRun();
    const restoreServer = server.interceptRequests(/ticks/, dropRequest);
    await pressElement("checkbox", "Sink");
    await causeRenderError(server);

    restoreServer();
    await advanceTime(30_000);

    expect(listDoneItemIds(server.cleaning)).toEqual(["sink"]);
  });
});

test("a start that cannot read the token store can be retried, and keeps the session", async () => {
  const { phone } = await setUpSignedInPhone();
  phone.failCalls("getToken");
  await renderApp(phone);
  phone.failCalls();

  await pressButton(t("crash.restart"));

  expect(screen.getByRole("button", { name: t("schedule.start") })).toBeOnTheScreen();
});

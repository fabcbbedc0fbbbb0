import { fireEvent, screen } from "@testing-library/react-native";

import { dropRequest, dropResponse } from "../../support/interceptors";
import { pressButton, pressElement, renderCleanerApp, restartApp } from "../../support/renderApp";
import { runAndSettle } from "../../support/time";
import { t } from "../../support/translations";

const TEXT = "The key is not in the lockbox";
const SEND = /POST .*messages$/;

const openMessages = () => pressElement("tab", t("tabs.Messages"));

const getComposer = () => screen.getByLabelText(t("messages.composerLabel", { name: "Dana" }));

const typeMessage = async () => {
  const setup = await renderCleanerApp();
  await openMessages();
  await runAndSettle(() => fireEvent.changeText(getComposer(), TEXT));
  return setup;
};

const sendMessageThrough = async (interceptor) => {
  const setup = await typeMessage();
  const restoreServer = setup.server.interceptRequests(SEND, interceptor);
  await pressButton(t("messages.send"));
  restoreServer();
  return setup;
};

test("typed text survives a restart", async () => {
  const { phone } = await typeMessage();

  await restartApp(phone);
  await openMessages();

  expect(getComposer()).toHaveDisplayValue(TEXT);
});

test("a failed message keeps its text, also after a restart", async () => {
  const { phone } = await sendMessageThrough(dropRequest);

  await restartApp(phone);
  await openMessages();

  expect(screen.getByText(TEXT)).toBeOnTheScreen();
  expect(screen.getByText(t("messages.notSent"))).toBeOnTheScreen();
});

test("Retry sends a failed message under its first id", async () => {
  const { server } = await sendMessageThrough(dropRequest);

  await pressButton(t("common.retry"));

  expect(server.messages).toMatchObject([{ id: server.listRequests(SEND)[0].body.id, text: TEXT }]);
  expect(screen.queryByText(t("messages.notSent"))).not.toBeOnTheScreen();
});

test("a message whose response was lost shows once, as sent", async () => {
  await sendMessageThrough(dropResponse);

  expect(screen.getAllByText(TEXT)).toHaveLength(1);
  expect(screen.queryByText(t("messages.notSent"))).not.toBeOnTheScreen();
});

test("a message whose response was lost does not show as failed once it is on an older page", async () => {
  const { server } = await sendMessageThrough(dropResponse);

  server.messages[0] = { ...server.messages[0], id: "newer-message", text: "Found it" };
  await runAndSettle(() => server.publishChange("messages"));

  expect(screen.queryByText(t("messages.notSent"))).not.toBeOnTheScreen();
});

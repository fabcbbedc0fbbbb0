import { screen } from "@testing-library/react-native";

import { respondWithError } from "../../support/interceptors";
import { listDoneItemIds } from "../../support/records";
import { openCleaningRun, pressButton, pressElement } from "../../support/renderApp";
import { t } from "../../support/translations";

const openQueueWithRejectedTick = async () => {
  const { server } = await openCleaningRun();
  const restoreServer = server.interceptRequests(/ticks/, respondWithError(404, "not_found"));
  await pressElement("checkbox", "Sink");
  restoreServer();
  await pressButton(t("queue.failedCount", { count: 1 }));
  return server;
};

test("a rejected entry shows its reason and Discard", async () => {
  await openQueueWithRejectedTick();

  expect(screen.getByText(t("errors.not_found"))).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: t("common.discard") })).toBeOnTheScreen();
});

test("Retry sends a rejected entry and empties the list", async () => {
  const server = await openQueueWithRejectedTick();

  await pressButton(t("common.retry"));

  expect(listDoneItemIds(server.cleaning)).toEqual(["sink"]);
  expect(screen.getByText(t("queue.emptyTitle"))).toBeOnTheScreen();
});

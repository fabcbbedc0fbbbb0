import { screen } from "@testing-library/react-native";

import { CURRENT_TIME } from "../../support/records";
import { openCleaningRun, pressButton, pressElement, restartApp } from "../../support/renderApp";
import { runAndSettle } from "../../support/time";
import { t } from "../../support/translations";

const buildAfterPhoto = (areaId) => ({
  id: `${areaId}-photo`,
  areaId,
  phase: "after",
  takenAt: CURRENT_TIME,
});

test("an offline tick is still checked after a restart", async () => {
  const { phone } = await openCleaningRun();
  await runAndSettle(() => phone.setOnline(false));
  await pressElement("checkbox", "Sink");

  await restartApp(phone);
  await pressButton(t("schedule.continue"));

  expect(screen.getByRole("checkbox", { name: "Sink" })).toBeChecked();
  expect(screen.getByText(t("queue.offlineWithWork"))).toBeOnTheScreen();
});

test("a tick on a full disk is undone with an explanation", async () => {
  const { phone } = await openCleaningRun();
  phone.failCalls("setItem");

  await pressElement("checkbox", "Sink");

  expect(screen.getByRole("checkbox", { name: "Sink" })).not.toBeChecked();
  expect(screen.getByText(t("errors.storage_full"))).toBeOnTheScreen();
});

test("Finish is refused while an area has no after photo", async () => {
  const { server } = await openCleaningRun({ photos: [buildAfterPhoto("kitchen")] });

  await pressButton(t("run.finish"));

  expect(screen.getByText(t("run.missingTitle", { count: 1 }))).toBeOnTheScreen();
  expect(server.listRequests(/finish/)).toEqual([]);
});

test("Finish lists the photos and returns checklistUpdatedAt", async () => {
  const { server } = await openCleaningRun({
    photos: ["kitchen", "bathroom"].map(buildAfterPhoto),
  });

  await pressButton(t("run.finish"));
  await pressButton(t("run.finishAnyway"));

  expect(server.listRequests(/finish/)[0].body).toMatchObject({
    photos: [{ id: "kitchen-photo" }, { id: "bathroom-photo" }],
    checklistUpdatedAt: server.cleaning.checklistUpdatedAt,
  });
  expect(screen.getByText(t("run.finishedTitle"))).toBeOnTheScreen();
});

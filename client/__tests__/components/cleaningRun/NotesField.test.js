import { act, fireEvent, screen } from "@testing-library/react-native";

import { openCleaningRun, restartApp } from "../../support/renderApp";
import { advanceTime, runAndSettle } from "../../support/time";
import { t } from "../../support/translations";

const NOTES = "Key is under the mat";

const typeNotes = (text) => fireEvent.changeText(screen.getByLabelText(t("run.notes")), text);

test("notes are sent once, after a pause in typing", async () => {
  const { server } = await openCleaningRun();

  typeNotes("Key");
  typeNotes(NOTES);
  await advanceTime(1_000);

  expect(server.listRequests(/notes/)).toMatchObject([{ body: { notes: NOTES } }]);
});

test("notes that are being typed when the cleaning is cancelled are sent", async () => {
  const { server } = await openCleaningRun();
  typeNotes(NOTES);

  server.cleaning.status = "cancelled";
  await runAndSettle(() => server.publishChange("cleanings"));

  expect(server.cleaning.notes).toBe(NOTES);
});

test("notes typed just before the app goes to the background survive its termination", async () => {
  const { server, phone } = await openCleaningRun();
  typeNotes(NOTES);

  await act(async () => phone.setAppState("background"));
  await restartApp(phone);

  expect(server.cleaning.notes).toBe(NOTES);
});

import { useDraft } from "../../src/hooks/drafts";
import { setUpCleaner } from "../support/headlessApp";
import { runAndSettle } from "../support/time";

test("on a full disk, a draft stays in memory and the failure is reported", async () => {
  const { app, phone } = await setUpCleaner();
  const draftState = await app.mountHook(() => useDraft("message"));
  const [, setDraft] = draftState.current;
  phone.failCalls("setItem");

  await runAndSettle(() => setDraft("Bom dia"));

  expect(draftState.current[0]).toBe("Bom dia");
  expect(phone.recordError).toHaveBeenCalledTimes(1);
});

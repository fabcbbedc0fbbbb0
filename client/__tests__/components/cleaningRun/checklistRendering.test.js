import { fireEvent, screen } from "@testing-library/react-native";

import AreaHeader from "../../../src/components/cleanings/AreaHeader";
import { stallRequest } from "../../support/interceptors";
import { buildArea, listDoneItemIds } from "../../support/records";
import { openCleaningRun, pressElement } from "../../support/renderApp";

// An area renders its header each time that it renders.
jest.mock("../../../src/components/cleanings/AreaHeader", () =>
  jest.fn(jest.requireActual("../../../src/components/cleanings/AreaHeader").default),
);

const listNames = (prefix, length) =>
  Array.from({ length }, (_, index) => `${prefix}-${index + 1}`);

test("a tick shows at once, before it is stored or sent", async () => {
  const { phone } = await openCleaningRun();
  phone.interceptCall = stallRequest;

  fireEvent.press(screen.getByRole("checkbox", { name: "Sink" }));

  expect(screen.getByRole("checkbox", { name: "Sink" })).toBeChecked();
});

test("on 15 areas and 150 items, a tick, its request and its refetch render no other area", async () => {
  const areas = listNames("area", 15).map((name) => buildArea(name, listNames(`${name}-item`, 10)));
  const { server } = await openCleaningRun({ areas });
  areas.slice(1).forEach(({ name }) => fireEvent.press(screen.getByText(name)));
  expect(screen.getAllByText(/-item-/)).toHaveLength(150);
  AreaHeader.mockClear();

  await pressElement("checkbox", "area-8-item-3");

  expect(listDoneItemIds(server.cleaning)).toEqual(["area-8-item-3"]);
  const renderedNames = AreaHeader.mock.calls.map(([{ area }]) => area.name);
  expect([...new Set(renderedNames)]).toEqual(["area-8"]);
});

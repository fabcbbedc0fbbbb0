import { expect, test } from "./support/fixtures.js";

const LINK_TOKEN = "0123456789abcdef".repeat(4);

const buildLink = (backend, token) => new URL(`/join#${token}`, backend.apiUrl).href;

test("the join page passes the token to the app", async ({ page, backend }) => {
  await page.goto(buildLink(backend, LINK_TOKEN));

  await expect(page.getByRole("link", { name: "Open the app" })).toHaveAttribute(
    "href",
    `virada://join#${LINK_TOKEN}`,
  );
});

test("the join page copies the whole link", async ({ page, backend }) => {
  const link = buildLink(backend, LINK_TOKEN);
  await page.goto(link);

  await page.getByRole("button", { name: "Copy link" }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(link);
});

test("the join page switches to Portuguese", async ({ page, backend }) => {
  await page.goto(buildLink(backend, LINK_TOKEN));

  await page.getByRole("button", { name: "Português" }).click();

  await expect(page.getByRole("link", { name: "Abrir o app" })).toBeVisible();
});

test("the join page explains a link without a token", async ({ page, backend }) => {
  await page.goto(buildLink(backend, ""));

  await expect(page.getByRole("alert")).toContainText("Ask your owner for a new link");
});

const API_URL_PATTERN = "**/api/v1/**";

/** The app on one page, addressed by role and label. A string name matches exactly. */
export const createPhone = (page) => {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  let isOffline = false;

  return {
    page,
    getButton: (name) => getByRole("button", name),
    getCheckbox: (name) => getByRole("checkbox", name),
    getField: (name) => getByRole("textbox", name),
    getHeading: (name) => getByRole("heading", name),
    getSheet: () => page.getByRole("dialog"),

    /** Ignores the screens that stay mounted behind the current one. */
    getText: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':visible:not([aria-hidden="true"] *)')),

    tapButton: (name) => getByRole("button", name).click(),
    selectOption: (name) => getByRole("radio", name).click(),
    fillField: (name, text) => getByRole("textbox", name).fill(text),
    // A tab's name ends with its unread count.
    openTab: (name) => page.getByRole("tab", { name }).click(),

    /** A cold start: memory and open connections are lost, and storage is kept. */
    launchApp: async (path = "/") => {
      await page.goto("about:blank");
      // A browser downloads the app's own code and fonts. The API stays blocked meanwhile.
      await page.context().setOffline(false);
      await page.goto(new URL(path, process.env.APP_URL).href);
      await page.getByRole("heading").first().waitFor();
      await page.evaluate(() => document.fonts.ready);
      await page.context().setOffline(isOffline);
    },

    /** Airplane mode. An event stream that is already open survives until the next `launchApp`. */
    disconnectNetwork: async () => {
      isOffline = true;
      await page.route(API_URL_PATTERN, (route) => route.abort("internetdisconnected"));
      await page.context().setOffline(true);
    },
    reconnectNetwork: async () => {
      isOffline = false;
      await page.unroute(API_URL_PATTERN);
      await page.context().setOffline(false);
    },
  };
};

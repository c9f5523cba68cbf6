import { test as baseTest, expect } from "@playwright/test";

import { createAppDriver } from "./createAppDriver";
import { trackQueries } from "./database";

export { expect };

/** Chromium on Linux has no share sheet, so this one stores its text in `window.sharedText`. */
function installShareSheet() {
  navigator.share = async ({ text }) => {
    window.sharedText = text;
  };
}

export const test = baseTest.extend({
  /** The ISO time at which the page's clock starts, or null for the real clock. */
  startTime: [null, { option: true }],

  /** The URL of every request and WebSocket of the page and its workers, from before the launch. */
  async requestUrls({ context, page }, provide) {
    const urls = [];
    context.on("request", (request) => urls.push(request.url()));
    page.on("websocket", (socket) => urls.push(socket.url()));
    await provide(urls);
  },

  /** A fresh install, launched. An uncaught error in the page fails the test. */
  async app({ page, startTime, requestUrls: _recordedFromLaunch }, provide) {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack));
    await trackQueries(page);
    await page.addInitScript(installShareSheet);
    if (startTime) await page.clock.install({ time: startTime });
    await page.goto("/");
    const app = createAppDriver(page);
    await app.input.waitFor();
    await provide(app);
    expect(pageErrors, "Uncaught errors in the page").toEqual([]);
  },
});

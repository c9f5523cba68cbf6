import { test } from "@playwright/test";
import path from "node:path";

import { STATES } from "./states";
import { createDriver } from "../support/createDriver";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../build/screenshots");
/** Longer than every entrance animation. */
const SETTLE_DELAY_MS = 500;

for (const [name, { scenario, route = "/", settings, prepare }] of Object.entries(STATES)) {
  test(name, async ({ page }, { project }) => {
    const { insets, ...options } = project.metadata;
    const devtools = await page.context().newCDPSession(page);
    await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.goto(`${route}?${new URLSearchParams({ scenario, ...options, ...settings })}`);
    await page.getByRole("button").or(page.getByRole("tab")).first().waitFor();
    await prepare?.(createDriver(page, options.language));
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
  });
}

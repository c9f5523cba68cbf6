import { type PlaywrightTestConfig, defineConfig } from "@playwright/test";
import path from "node:path";

import { findChromium } from "@/scripts/findChromium";

const ROOT_DIRECTORY = path.join(__dirname, "../..");

/** Returns a Playwright configuration that serves the web export in `exportDirectory`. */
export function createConfig(
  exportDirectory: string,
  port: number,
  overrides: PlaywrightTestConfig,
): PlaywrightTestConfig {
  return defineConfig(
    {
      outputDir: path.join(ROOT_DIRECTORY, "build/playwright", String(port)),
      fullyParallel: true,
      forbidOnly: true,
      reporter: "list",
      timeout: 90_000,
      expect: { timeout: 15_000 },
      use: {
        baseURL: `http://127.0.0.1:${port}`,
        viewport: { width: 390, height: 844 },
        locale: "en-US",
        hasTouch: true,
        permissions: ["clipboard-read", "clipboard-write"],
        launchOptions: { executablePath: findChromium() },
      },
      webServer: {
        command: `sirv ${exportDirectory} --single --dev --quiet --host 127.0.0.1 --port ${port}`,
        cwd: ROOT_DIRECTORY,
        port,
      },
    },
    overrides,
  );
}

import { createConfig } from "./e2e/support/createConfig";

export default createConfig("build/web", 4173, {
  testDir: "e2e/flows",
  workers: 2,
  timeout: 180_000,
  use: { timezoneId: "Europe/Lisbon", actionTimeout: 30_000, screenshot: "only-on-failure" },
});

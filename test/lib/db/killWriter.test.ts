import { runKillRounds } from "@/scripts/killWriterRounds";
import { setUpDatabasePaths } from "@/test/support/temporaryDatabase";

const ROUND_COUNT = 10;
const createDatabasePath = setUpDatabasePaths();

it("keeps every acknowledged write when the writer process is killed", async () => {
  const { changeCount } = await runKillRounds(createDatabasePath(), ROUND_COUNT);
  expect(changeCount).toBeGreaterThanOrEqual(ROUND_COUNT);
}, 180_000);

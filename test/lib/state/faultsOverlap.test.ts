import { continueSession } from "@/lib/state/lifecycle";
import { deleteSession, renameSession } from "@/lib/state/savedSessionActions";
import { seedFileApp } from "@/test/support/seedFileApp";
import { setUpDatabasePaths } from "@/test/support/temporaryDatabase";

const createDatabasePath = setUpDatabasePaths();

it("does not restore a session that is deleted while its rename is in progress", async () => {
  const { app, savedSessionId } = await seedFileApp(createDatabasePath());
  const [, deleteOutcome] = await Promise.all([
    renameSession(app, savedSessionId, "Trip"),
    deleteSession(app, savedSessionId),
  ]);
  const isDeleted = (await app.store.loadTape(savedSessionId)) === null;
  expect(isDeleted).toBe(deleteOutcome === "done");
});

it("keeps the title of a session that is continued while its rename is in progress", async () => {
  const { app, savedSessionId } = await seedFileApp(createDatabasePath());
  await Promise.all([
    renameSession(app, savedSessionId, "Trip"),
    continueSession(app, savedSessionId),
  ]);
  expect((await app.store.loadTape(savedSessionId)).session.title).toBe("Trip");
});

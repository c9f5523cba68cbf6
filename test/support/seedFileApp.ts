import { dispatchInput } from "@/lib/state/inputActions";
import { saveSession } from "@/lib/state/lifecycle";

import { openFileApp, submitExpression } from "./openFileApp";

/** Opens an app with one saved session, an active tape of three items and the input "7". */
export async function seedFileApp(databasePath) {
  const fileApp = await openFileApp(databasePath);
  const { app } = fileApp;
  const savedSessionId = app.tape.getState().session.id;
  for (const expression of ["10", "20"]) submitExpression(app, expression);
  await saveSession(app, "Quotes");
  for (const expression of ["1.25", "2*3", "1/3"]) submitExpression(app, expression);
  dispatchInput(app, { type: "key", key: "7" });
  await app.writeQueue.flush();
  return { ...fileApp, savedSessionId, itemId: app.tape.getState().items[1].id };
}

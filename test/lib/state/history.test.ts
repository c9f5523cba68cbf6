import { redoChange, undoChange } from "@/lib/state/history";
import { setItemExcluded } from "@/lib/state/itemActions";
import { startNewSession } from "@/lib/state/lifecycle";
import { submitExpression } from "@/test/support/openFileApp";
import { getTapeExpressions, openMemoryApp } from "@/test/support/openMemoryApp";

test("only the last 50 changes can be undone", async () => {
  const app = await openMemoryApp();
  for (let number = 1; number <= 52; number++) submitExpression(app, String(number));

  for (let undoCount = 0; undoCount < 52; undoCount++) undoChange(app);

  expect(getTapeExpressions(app)).toEqual(["1", "2"]);
});

test("undo names the kind of change", async () => {
  const app = await openMemoryApp(["1"]);
  setItemExcluded(app, "item0", true);

  undoChange(app);

  expect(app.snackbar.getState().message).toEqual({ type: "undone", kind: "exclude" });
});

test("redo repeats undone changes in their order", async () => {
  const app = await openMemoryApp();
  submitExpression(app, "1");
  submitExpression(app, "2");
  undoChange(app);
  undoChange(app);

  redoChange(app);
  redoChange(app);

  expect(getTapeExpressions(app)).toEqual(["1", "2"]);
});

test("a new change discards the undone ones", async () => {
  const app = await openMemoryApp();
  submitExpression(app, "1");
  undoChange(app);
  submitExpression(app, "2");

  redoChange(app);

  expect(getTapeExpressions(app)).toEqual(["2"]);
});

test("a session switch clears the history", async () => {
  const app = await openMemoryApp();
  submitExpression(app, "1");
  submitExpression(app, "2");
  undoChange(app);

  await startNewSession(app);

  expect(app.tape.getState()).toMatchObject({ undoStack: [], redoStack: [] });
});

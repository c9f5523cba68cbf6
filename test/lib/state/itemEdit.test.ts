import { undoChange } from "@/lib/state/history";
import { dispatchInput, reuseResult, setAngleUnit } from "@/lib/state/inputActions";
import { clearTape, deleteItem, setItemNote } from "@/lib/state/itemActions";
import { endEdit, startEdit } from "@/lib/state/itemEdit";
import { startNewSession } from "@/lib/state/lifecycle";
import { submitInput } from "@/lib/state/submitInput";
import { getMemoryLaunchData, submitExpression } from "@/test/support/openFileApp";
import {
  getPendingExpression,
  getTapeExpressions,
  openMemoryApp,
} from "@/test/support/openMemoryApp";

/** Returns an app that edits its second line, with "7+8" as the suspended input. */
async function openEditingApp() {
  const app = await openMemoryApp(["1", { expression: "2*3", excluded: true }, "4"]);
  setItemNote(app, "item1", "milk");
  dispatchInput(app, { type: "insertExpression", expression: "7+8" });
  startEdit(app, "item1");
  return app;
}

function replaceExpression(app, expression) {
  dispatchInput(app, { type: "key", key: "clear" });
  submitExpression(app, expression);
}

test("an edit loads the item's expression", async () => {
  expect(getPendingExpression(await openEditingApp())).toBe("2*3");
});

test("= replaces only the calculation of the item", async () => {
  const app = await openEditingApp();
  const [first, second, third] = app.tape.getState().items;

  replaceExpression(app, "2*5");

  expect(app.tape.getState().items).toEqual([
    first,
    { ...second, expression: "2*5", result: "10" },
    third,
  ]);
});

test("= with an unchanged calculation adds no undo step", async () => {
  const app = await openEditingApp();
  const { undoStack } = app.tape.getState();

  submitInput(app);

  expect(app.tape.getState().undoStack).toEqual(undoStack);
});

test("an error keeps the edit open and the item unchanged", async () => {
  const app = await openEditingApp();

  replaceExpression(app, "1/0");

  expect(app.inputLine.getState().edit.itemId).toBe("item1");
  expect(getTapeExpressions(app)).toEqual(["1", "2*3", "4"]);
});

test("the angle unit changes for the edited line and not for the session", async () => {
  const app = await openEditingApp();

  setAngleUnit(app, "rad");
  replaceExpression(app, "cos(pi)");

  const { session, items } = app.tape.getState();
  expect(items[1]).toMatchObject({ result: "-1", angleUnit: "rad" });
  expect(session.angleUnit).toBe("deg");
});

test("the edit buffer is not persisted", async () => {
  const app = await openEditingApp();
  const { draftExpression } = getMemoryLaunchData(app);

  dispatchInput(app, { type: "key", key: "9" });
  await app.writeQueue.flush();

  expect((await app.store.loadLaunchData()).draftExpression).toBe(draftExpression);
});

test.each([
  ["=", submitInput],
  ["Cancel", endEdit],
  ["undo", undoChange],
  ["delete", (app) => deleteItem(app, "item0")],
  ["Clear tape", clearTape],
  ["a session switch", startNewSession],
])("%s ends the edit and restores the suspended input", async (_name, runAction) => {
  const app = await openEditingApp();

  await runAction(app);

  expect(app.inputLine.getState().edit).toBeNull();
  expect(getPendingExpression(app)).toBe("7+8");
});

test("a second edit keeps the suspended input of the first", async () => {
  const app = await openEditingApp();

  startEdit(app, "item2");
  endEdit(app);

  expect(getPendingExpression(app)).toBe("7+8");
});

test("a result that is reused in an excluded line is not reported as counted twice", async () => {
  const app = await openEditingApp();

  reuseResult(app, app.tape.getState().items[2]);
  submitInput(app);

  expect(app.snackbar.getState().message).toBeNull();
});

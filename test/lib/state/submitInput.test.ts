import { dispatchInput, reuseResult } from "@/lib/state/inputActions";
import { startNewSession } from "@/lib/state/lifecycle";
import { submitInput } from "@/lib/state/submitInput";
import { MAX_ITEM_COUNT } from "@/lib/tape/types";
import { submitExpression } from "@/test/support/openFileApp";
import {
  getPendingExpression,
  getTapeExpressions,
  openMemoryApp,
} from "@/test/support/openMemoryApp";

test("a valid input becomes a line and is cleared", async () => {
  const app = await openMemoryApp();

  submitExpression(app, "0.1+0.2");

  expect(app.tape.getState().items).toMatchObject([{ expression: "0.1+0.2", result: "0.3" }]);
  expect(getPendingExpression(app)).toBe("");
});

test("an empty input does nothing", async () => {
  const app = await openMemoryApp();

  expect(submitInput(app)).toEqual({ status: "empty" });
  expect(app.inputLine.getState().error).toBeNull();
});

test("an invalid input stays with its error and appends nothing", async () => {
  const app = await openMemoryApp();

  submitExpression(app, "ln(0)");

  expect(app.inputLine.getState().error.errorCode).toBe("nonPositiveLogarithm");
  expect(getPendingExpression(app)).toBe("ln(0)");
  expect(getTapeExpressions(app)).toEqual([]);
});

test("the next key clears the error", async () => {
  const app = await openMemoryApp();
  submitExpression(app, "1/0");

  dispatchInput(app, { type: "key", key: "backspace" });

  expect(app.inputLine.getState().error).toBeNull();
});

test("a full tape returns the line and keeps the input", async () => {
  const app = await openMemoryApp(Array(MAX_ITEM_COUNT).fill("1"));

  expect(submitExpression(app, "2*3")).toMatchObject({ status: "tapeFull", line: { result: "6" } });
  expect(getPendingExpression(app)).toBe("2*3");
});

test("an input submitted during a session switch is rejected and kept", async () => {
  const app = await openMemoryApp(["1"]);
  dispatchInput(app, { type: "key", key: "5" });

  const pendingSwitch = startNewSession(app);
  const outcome = submitInput(app);
  await pendingSwitch;

  expect(outcome).toEqual({ status: "rejected" });
  expect(getPendingExpression(app)).toBe("5");
});

test("a line that reuses a result offers to exclude its source", async () => {
  const app = await openMemoryApp(["1", "42"]);

  reuseResult(app, app.tape.getState().items[1]);
  submitInput(app);

  expect(app.snackbar.getState().message).toEqual({
    type: "resultReused",
    sourceItemIds: ["item1"],
    lineNumber: 2,
  });
});

test("a source that is already excluded is not offered", async () => {
  const app = await openMemoryApp([{ expression: "42", excluded: true }]);

  reuseResult(app, app.tape.getState().items[0]);
  submitInput(app);

  expect(app.snackbar.getState().message).toBeNull();
});

import { fireEvent } from "@testing-library/react-native";

import {
  pressButton,
  pressKeys,
  renderApp,
  requestModalClose,
  selectItemAction,
  tapKey,
  typeText,
} from "@/test/support/driver";
import {
  getButton,
  getHeadings,
  getLabels,
  getPreviewText,
  getRowLabels,
  getScope,
  queryButton,
  queryModal,
} from "@/test/support/screenQueries";

const NOTE_KEY = "Add a note to the latest line";

async function openNoteSheet(note = null) {
  await renderApp({ lines: [{ result: "3", note }] });
  await selectItemAction(1, "Edit note");
}

describe("note sheet", () => {
  test("the field starts with the current note", async () => {
    await openNoteSheet("milk");
    expect(getScope().getByLabelText("Note")).toHaveDisplayValue("milk");
  });

  test("the counter counts code points", async () => {
    await openNoteSheet();
    await typeText("Note", "milk 🥛");
    expect(getScope().getByLabelText("6 of 120 characters")).toHaveTextContent("6/120");
  });

  test("120 characters are saved", async () => {
    await openNoteSheet();
    await typeText("Note", "a".repeat(120));
    await pressButton("Save");
    expect(getRowLabels()).toEqual([`${"a".repeat(120)}, 3`]);
  });

  test("121 characters show an error and disable Save", async () => {
    await openNoteSheet();
    await typeText("Note", "a".repeat(121));
    expect(getScope().getByRole("alert")).toHaveTextContent("Use at most 120 characters");
    expect(getButton("Save")).toBeDisabled();
  });

  test("a blank value removes the note", async () => {
    await openNoteSheet("milk");
    await typeText("Note", " ");
    await pressButton("Save");
    expect(getRowLabels()).toEqual(["3"]);
  });

  test("the keyboard's return key saves", async () => {
    await openNoteSheet();
    await typeText("Note", "milk");
    await fireEvent(getScope().getByLabelText("Note"), "submitEditing");
    expect(getRowLabels()).toEqual(["milk, 3"]);
  });

  test("Cancel keeps the earlier note", async () => {
    await openNoteSheet("milk");
    await typeText("Note", "eggs");
    await pressButton("Cancel");
    expect(getRowLabels()).toEqual(["milk, 3"]);
  });

  test("a dismissal asks first, and Keep editing keeps the typed text", async () => {
    await openNoteSheet();
    await typeText("Note", "eggs");
    await requestModalClose();
    await pressButton("Keep editing");
    expect(getScope().getByLabelText("Note")).toHaveDisplayValue("eggs");
  });

  test("Discard closes the sheet without saving", async () => {
    await openNoteSheet();
    await typeText("Note", "eggs");
    await requestModalClose();
    await pressButton("Discard");
    expect(getRowLabels()).toEqual(["3"]);
  });
});

describe("note key", () => {
  test("it opens the sheet for the latest item", async () => {
    await renderApp({ lines: ["5", "7"] });
    await tapKey(NOTE_KEY);
    expect(getHeadings()).toEqual(["Edit note, 7"]);
  });

  test("it appends a valid pending input first", async () => {
    await renderApp({ lines: ["5"] });
    await pressKeys("2×4");
    await tapKey(NOTE_KEY);
    await typeText("Note", "pasta");
    await pressButton("Save");
    expect(getRowLabels()).toEqual(["5", "pasta, 2 times 4 equals 8"]);
  });

  test("it shows the error of an invalid input and no sheet", async () => {
    await renderApp({ lines: ["5"] });
    await pressKeys("1÷0");
    await tapKey(NOTE_KEY);
    expect(getPreviewText()).toBe("Can’t divide by zero");
    expect(queryModal()).toBeNull();
  });

  test("it opens no sheet on an empty tape", async () => {
    await renderApp();
    await tapKey(NOTE_KEY);
    expect(queryModal()).toBeNull();
  });
});

describe("suggestions", () => {
  const SEED = {
    lines: ["3"],
    savedTapes: [
      { title: "Market", lines: ["milk", "mint", "eggs"].map((note) => ({ result: "1", note })) },
    ],
  };

  test("a note from another session is applied in two taps", async () => {
    await renderApp(SEED);
    await tapKey(NOTE_KEY);
    await pressButton("eggs");
    expect(getRowLabels()).toEqual(["eggs, 3"]);
  });

  test("typing filters them", async () => {
    await renderApp(SEED);
    await tapKey(NOTE_KEY);
    await typeText("Note", "MI");
    expect(getLabels(/^(milk|mint|eggs)$/).sort()).toEqual(["milk", "mint"]);
  });

  test("after a failed read the sheet saves without them", async () => {
    const store = await renderApp(SEED);
    store.readError = new Error("disk I/O error");
    await tapKey(NOTE_KEY);
    expect(queryButton("eggs")).toBeNull();
    await typeText("Note", "tea");
    await pressButton("Save");
    expect(getRowLabels()).toEqual(["tea, 3"]);
  });
});

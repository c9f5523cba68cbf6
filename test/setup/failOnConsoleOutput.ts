import { format } from "node:util";

const METHOD_NAMES = ["error", "warn"];
let messages = [];

// A test that expects output replaces the implementation of the spy for its own duration.
beforeEach(() => {
  messages = [];
  for (const methodName of METHOD_NAMES) {
    jest.spyOn(console, methodName).mockImplementation((...values) => {
      messages.push(`console.${methodName}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.join("\n\n"));
});

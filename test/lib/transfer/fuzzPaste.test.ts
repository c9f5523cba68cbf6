import * as fc from "fast-check";

import { assertSafeParsing, pasteFuzzInput } from "@/test/support/pasteFuzzInputs";

test("no pasted text throws, loses a line or gives an item that cannot be stored", () => {
  const property = fc.property(pasteFuzzInput, assertSafeParsing);
  expect(() => fc.assert(property, { seed: 1, numRuns: 5000 })).not.toThrow();
}, 60_000);

import * as fc from "fast-check";

import { RECENT_NOTE_COUNT } from "@/lib/db/items";
import { computeTotals, getGrandTotal } from "@/lib/tape/totals";
import { DEFAULT_TITLE } from "@/lib/tape/types";
import {
  buildActiveSession,
  buildArchiveQuery,
  buildItem,
  buildItems,
  buildSavedSession,
  buildTapeChange,
} from "@/test/support/buildRecords";
import { describeEachStore } from "@/test/support/describeEachStore";

describeEachStore((context) => {
  const storeSessions = (...sessions) => context.store.applyChange({ sessions });
  const storeTape = (session, items) => context.store.applyChange(buildTapeChange(session, items));
  const loadPage = (query) => context.store.loadArchivePage(buildArchiveQuery(query));
  const loadIds = async (query) => (await loadPage(query)).entries.map(({ session }) => session.id);

  describe("pages", () => {
    it("omits a session that was never saved", async () => {
      await storeSessions(buildActiveSession("a"));
      expect(await loadPage()).toEqual({ entries: [], hasMore: false, savedSessionCount: 0 });
    });

    it("lists a continued session", async () => {
      await storeSessions(buildSavedSession("a", { status: "active" }));
      expect(await loadIds()).toEqual(["a"]);
    });

    it("orders by updatedAt and then id, descending", async () => {
      const newest = buildSavedSession("a", { updatedAt: "2026-01-01T00:00:00.000Z" });
      await storeSessions(buildSavedSession("b"), newest, buildSavedSession("c"));
      expect(await loadIds()).toEqual(["a", "c", "b"]);
    });

    it("continues after a cursor among equal timestamps", async () => {
      await storeSessions(...["a", "b", "c", "d"].map((id) => buildSavedSession(id)));
      expect(await loadIds({ after: buildSavedSession("c"), limit: 1 })).toEqual(["b"]);
    });

    it.each([
      [1, true],
      [2, false],
    ])("with two sessions and limit %i reports hasMore %s", async (limit, hasMore) => {
      await storeSessions(buildSavedSession("a"), buildSavedSession("b"));
      expect(await loadPage({ limit })).toMatchObject({ hasMore });
    });

    it("sums each session's included results exactly", async () => {
      await storeTape(buildSavedSession("a"), [
        buildItem("x", { expression: "0.10", result: "0.1" }),
        buildItem("y", { expression: "0.2", result: "0.2" }),
        buildItem("z", { result: "9", excluded: true }),
      ]);
      await storeSessions(buildSavedSession("b"));
      const [empty, filled] = (await loadPage()).entries.map((entry) => entry.totals);
      expect(empty.itemCount).toBe(0);
      expect(filled).toMatchObject({ itemCount: 3, excludedCount: 1 });
      expect(getGrandTotal(filled)).toEqual({ value: "0.3", minFractionDigits: 2 });
    });

    it("has the total that the open tape has", async () => {
      const result = fc.oneof(
        fc.integer().map((cents) => String(cents / 100)),
        fc.integer().map((thousandths) => String(thousandths / 1000)),
        fc.constantFrom("0", "999999999999", "-99999999.99", "1E-7", "1E+21", "90071992547409.93"),
      );
      const fields = fc.record({
        result,
        expression: fc.constantFrom("1", "1.5", "1.25"),
        excluded: fc.boolean(),
      });
      await fc.assert(
        fc.asyncProperty(fc.array(fields), fc.boolean(), async (lines, roundsToCents) => {
          const items = lines.map((line, index) => buildItem(`item${index}`, line));
          await context.store.applyChange({ deletedSessionId: "a" });
          await storeTape(buildSavedSession("a", { roundsToCents }), items);
          const [{ totals }] = (await loadPage()).entries;
          expect(getGrandTotal(totals)).toEqual(getGrandTotal(computeTotals(items, roundsToCents)));
        }),
        { seed: 1, numRuns: 60 },
      );
    });

    it("rounds each line of a session with roundsToCents", async () => {
      const session = buildSavedSession("a", { roundsToCents: true });
      await storeTape(session, buildItems("item", 2, { result: "1.03753" }));
      expect(getGrandTotal((await loadPage()).entries[0].totals).value).toBe("2.08");
    });
  });

  describe("search", () => {
    it.each([
      ["Äpfel", "apfel"],
      ["молоко", "МОЛОКО"],
      ["İSTANBUL", "ıstanbul"],
      ["Weekly shop", " ly  SH "],
      ["10% off", "%"],
      ["a_b", "_"],
      ["a\\b", "\\"],
    ])("finds %j by %j in titles and notes", async (text, searchText) => {
      await storeSessions(buildSavedSession("a", { title: text }), buildSavedSession("c"));
      await storeTape(buildSavedSession("b"), [buildItem("x", { note: text })]);
      await storeTape(buildSavedSession("d"), [buildItem("y", { note: "bread" })]);
      expect(await loadIds({ searchText })).toEqual(["b", "a"]);
    });

    it("returns the matching note with the lowest position", async () => {
      await storeTape(buildSavedSession("a"), [buildItem("x", { note: "milk" })]);
      await storeTape(buildSavedSession("a"), [
        buildItem("y", { note: "bread" }),
        buildItem("z", { note: "Oat Milk" }),
      ]);
      const [entry] = (await loadPage({ searchText: "milk" })).entries;
      expect(entry.match).toEqual({ itemId: "z", note: "Oat Milk" });
    });

    it.each(["", "  ", "groceries"])("returns no note for %j", async (searchText) => {
      await storeTape(buildSavedSession("a"), [buildItem("x", { note: "oat milk" })]);
      expect((await loadPage({ searchText })).entries).toMatchObject([{ match: null }]);
    });

    it.each([
      ["unbenannt", ["a"]],
      ["untitled", []],
    ])("matches %j against the default title's label", async (searchText, expectedIds) => {
      await storeSessions(buildSavedSession("a", { title: DEFAULT_TITLE }), buildSavedSession("b"));
      expect(await loadIds({ searchText, defaultTitleLabel: "Unbenannt" })).toEqual(expectedIds);
    });

    it("no longer matches a replaced title", async () => {
      await storeSessions(buildSavedSession("a", { title: "Rome" }), buildSavedSession("a"));
      expect(await loadIds({ searchText: "rome" })).toEqual([]);
    });

    it("counts all saved sessions regardless of the search", async () => {
      await storeSessions(buildSavedSession("a"), buildSavedSession("b"));
      expect(await loadPage({ searchText: "zzz" })).toMatchObject({ savedSessionCount: 2 });
    });
  });

  describe("note usage", () => {
    it("aggregates a note across sessions", async () => {
      const lastUsedAt = "2026-01-01T00:00:00.000Z";
      const laterItem = buildItem("x", { note: "milk", createdAt: lastUsedAt });
      await storeTape(buildSavedSession("a"), [laterItem, buildItem("y")]);
      await storeTape(buildActiveSession("b"), [buildItem("z", { note: "milk" })]);
      const usage = await context.store.loadNoteUsage();
      expect(usage).toEqual([{ note: "milk", useCount: 2, lastUsedAt }]);
    });

    it("reads only the most recently written notes", async () => {
      await storeTape(buildSavedSession("a"), [buildItem("x", { note: "old" })]);
      await storeTape(buildSavedSession("b"), buildItems("y", RECENT_NOTE_COUNT, { note: "new" }));
      expect(await context.store.loadNoteUsage()).toMatchObject([{ note: "new" }]);
    });
  });
});

import * as fc from "fast-check";

import { DEFAULT_SETTINGS, SETTING_OPTIONS } from "@/lib/settings/settings";
import { MAX_ITEM_COUNT } from "@/lib/tape/types";
import {
  buildActiveSession,
  buildItem,
  buildItems,
  buildSavedSession,
  buildTapeChange,
} from "@/test/support/buildRecords";
import { describeEachStore } from "@/test/support/describeEachStore";

const EMPTY_LAUNCH_DATA = { settings: DEFAULT_SETTINGS, draftExpression: "", activeTape: null };

describeEachStore((context) => {
  const session = buildActiveSession("a");
  const items = buildItems("item", 3);
  const applyChange = (change) => context.store.applyChange(change);
  const applySplice = (splice) => applyChange({ itemSplice: { sessionId: "a", ...splice } });
  const loadItems = async (sessionId) => (await context.store.loadTape(sessionId)).items;

  describe("lifecycle", () => {
    it("starts with default settings and no tape", async () => {
      expect(await context.store.loadLaunchData()).toEqual(EMPTY_LAUNCH_DATA);
    });

    it("returns every field after a reopen", async () => {
      const activeTape = {
        session: buildActiveSession("a", { title: "旅 🧾", budget: "1E+21", roundsToCents: true }),
        items: [
          buildItem("x", { result: "0.3333333333333333333333333333", note: "it's; --" }),
          buildItem("y", { expression: "12.50", note: "007", excluded: true, angleUnit: "rad" }),
        ],
      };
      const settings = { ...DEFAULT_SETTINGS, precision: 4, haptics: false };
      const tapeChange = buildTapeChange(activeTape.session, activeTape.items);
      await applyChange({ ...tapeChange, settings, draftExpression: "1+" });

      await context.store.close();
      context.store = await context.source.openStore();

      const launchData = await context.store.loadLaunchData();
      expect(launchData).toEqual({ settings, draftExpression: "1+", activeTape });
    });

    it("is empty after deleteStore", async () => {
      await applyChange({ ...buildTapeChange(session, items), draftExpression: "1+" });
      await context.store.close();
      await context.source.deleteStore();
      context.store = await context.source.openStore();
      expect(await context.store.loadLaunchData()).toEqual(EMPTY_LAUNCH_DATA);
    });

    it("runs calls in call order", async () => {
      const [, first, , second] = await Promise.all([
        applyChange({ draftExpression: "1" }),
        context.store.loadLaunchData(),
        applyChange({ draftExpression: "2" }),
        context.store.loadLaunchData(),
      ]);
      expect([first.draftExpression, second.draftExpression]).toEqual(["1", "2"]);
    });
  });

  describe("sessions", () => {
    beforeEach(() => applyChange(buildTapeChange(session, items)));

    it("returns null for an unknown id", async () => {
      expect(await context.store.loadTape("unknown")).toBeNull();
    });

    it("keeps the items of an upserted session", async () => {
      const renamed = { ...session, title: "Quotes" };
      await applyChange({ sessions: [renamed] });
      expect(await context.store.loadTape("a")).toEqual({ session: renamed, items });
    });

    it("demotes the active session to the Archive when another becomes active", async () => {
      await applyChange({ sessions: [buildActiveSession("b")] });
      expect(await context.store.loadTape("a")).toEqual({
        session: { ...session, status: "saved", savedAt: session.updatedAt },
        items,
      });
    });

    it("keeps the active session when a saved one is upserted", async () => {
      await applyChange({ sessions: [buildSavedSession("b")] });
      expect((await context.store.loadLaunchData()).activeTape).toEqual({ session, items });
    });

    it("deletes a session", async () => {
      await applyChange({ deletedSessionId: "a" });
      expect(await context.store.loadTape("a")).toBeNull();
    });

    it("deletes a session's items before it upserts sessions", async () => {
      await applyChange({ deletedSessionId: "a", sessions: [session] });
      expect(await loadItems("a")).toEqual([]);
    });

    it("rejects a whole change that inserts items into an unknown session", async () => {
      const itemSplice = { sessionId: "b", index: 0, removed: [], inserted: [buildItem("x")] };
      await expect(applyChange({ deletedSessionId: "a", itemSplice })).rejects.toThrow();
      expect(await loadItems("a")).toEqual(items);
    });
  });

  describe("items", () => {
    it("matches Array.prototype.splice when each splice is applied once or twice", async () => {
      const step = fc.record({
        start: fc.nat(),
        removedCount: fc.nat(4),
        updatedCount: fc.nat(2),
        addedCount: fc.nat(4),
        applyCount: fc.integer({ min: 1, max: 2 }),
      });
      const property = fc.asyncProperty(fc.array(step, { maxLength: 10 }), async (steps) => {
        await applyChange({ deletedSessionId: "a", sessions: [session] });
        const expectedItems = [];
        for (const [stepIndex, { start, applyCount, ...counts }] of steps.entries()) {
          const index = start % (expectedItems.length + 1);
          const removed = expectedItems.slice(index, index + counts.removedCount);
          const inserted = [
            ...buildItems(`${stepIndex}-`, counts.addedCount),
            ...removed.slice(0, counts.updatedCount).map((item) => ({ ...item, excluded: true })),
          ];
          expectedItems.splice(index, removed.length, ...inserted);
          for (let i = 0; i < applyCount; i++) await applySplice({ index, removed, inserted });
          expect(await loadItems("a")).toEqual(expectedItems);
        }
      });
      await fc.assert(property, { seed: 1, numRuns: 50 });
    }, 60_000);

    it("leaves the items of other sessions unchanged", async () => {
      const otherItems = buildItems("other", 3);
      await applyChange(buildTapeChange(buildSavedSession("b"), otherItems));
      await applyChange(buildTapeChange(session, items));
      await applySplice({ index: 0, removed: [items[0], otherItems[0]], inserted: [] });
      expect(await loadItems("b")).toEqual(otherItems);
    });

    it("replaces a full tape in one splice", async () => {
      const removed = buildItems("old", MAX_ITEM_COUNT);
      const inserted = buildItems("new", MAX_ITEM_COUNT, { note: "milk" });
      await applyChange(buildTapeChange(session, removed));
      await applySplice({ index: 0, removed, inserted });
      expect(await loadItems("a")).toEqual(inserted);
    }, 60_000);
  });

  describe("settings", () => {
    it.each(Object.entries(SETTING_OPTIONS))("stores every option of %s", async (name, options) => {
      for (const option of options) {
        const settings = { ...DEFAULT_SETTINGS, [name]: option };
        await applyChange({ settings });
        expect((await context.store.loadLaunchData()).settings).toEqual(settings);
      }
    });

    it("keeps the draft when the settings change", async () => {
      await applyChange({ draftExpression: "1+" });
      await applyChange({ settings: DEFAULT_SETTINGS });
      expect((await context.store.loadLaunchData()).draftExpression).toBe("1+");
    });

    it("keeps the settings when the draft is cleared", async () => {
      const settings = { ...DEFAULT_SETTINGS, theme: "dark" };
      await applyChange({ settings, draftExpression: "1+" });
      await applyChange({ draftExpression: "" });
      expect(await context.store.loadLaunchData()).toEqual({ ...EMPTY_LAUNCH_DATA, settings });
    });
  });
});

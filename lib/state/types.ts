import type { StoreApi } from "zustand/vanilla";

import type { InputState } from "@/lib/calculator/input/types";
import type { AngleUnit, EvaluationErrorCode } from "@/lib/calculator/types";
import type { ArchiveEntry, Store } from "@/lib/db/Store";
import type { PasteErrorCode } from "@/lib/numbers/paste/types";
import type { Settings } from "@/lib/settings/settings";
import type { TotaledTape } from "@/lib/tape/totaledTape";
import type { ItemSplice } from "@/lib/tape/types";

import type { WriteQueue } from "./writeQueue";

export type { ArchiveEntry };

export type ChangeKind =
  "add" | "edit" | "note" | "exclude" | "include" | "delete" | "clear" | "paste";

export interface TapeChange {
  kind: ChangeKind;
  splice: ItemSplice;
}

export interface ActiveTapeState extends TotaledTape {
  undoStack: readonly TapeChange[];
  redoStack: readonly TapeChange[];
  /** True while a lifecycle step is being written. The tape accepts no change. */
  isLocked: boolean;
}

export interface ItemEdit {
  itemId: string;
  angleUnit: AngleUnit;
  /** The unfinished input that returns when the edit ends. */
  suspendedInput: InputState;
}

export type InputError =
  | { source: "input"; errorCode: EvaluationErrorCode | "tooLong" }
  | { source: "paste"; errorCode: PasteErrorCode; excerpt: string };

export interface InputLineState {
  input: InputState;
  error: InputError | null;
  edit: ItemEdit | null;
}

export interface ArchiveState {
  searchText: string;
  /** The translated default title, which the search matches in place of the stored one. */
  defaultTitleLabel: string;
  entries: readonly ArchiveEntry[];
  hasMore: boolean;
  savedSessionCount: number;
  status: "loading" | "ready" | "failed";
  /** Identifies the latest request. The response to an earlier one is discarded. */
  requestId: number;
}

export type SnackbarMessage =
  | { type: "undone"; kind: ChangeKind }
  | { type: "listAdded"; count: number }
  | { type: "resultReused"; sourceItemIds: string[]; lineNumber: number }
  | { type: "sessionSaved"; title: string }
  | { type: "itemDeleted" | "tapeCleared" }
  | { type: "copied" | "tableCopied" | "copyFailed" | "shareFailed" }
  | { type: "sessionDeleted" | "sessionDuplicated" | "saveFailed" };

/** The sources of identifiers and time, which tests replace. */
export interface AppEnvironment {
  createId(): string;
  /** Returns the current time as an ISO string. */
  getTimestamp(): string;
}

/** All state of a running app. Actions are plain functions that take it as first parameter. */
export interface AppState extends AppEnvironment {
  store: Store;
  writeQueue: WriteQueue;
  settings: StoreApi<Settings>;
  tape: StoreApi<ActiveTapeState>;
  inputLine: StoreApi<InputLineState>;
  archive: StoreApi<ArchiveState>;
  snackbar: StoreApi<{ message: SnackbarMessage | null }>;
}

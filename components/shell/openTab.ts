import { router } from "expo-router";

/** Shows a tab, and closes any screen that is stacked above the tabs. */
export function openTab(path: "/" | "/archive"): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useStore } from "zustand";

import { ModalHost } from "@/components/modals/ModalHost";
import { ICON_FONT } from "@/components/ui/Icon";
import { useLaunch } from "@/lib/hooks/useLaunch";
import { DEFAULT_SETTINGS } from "@/lib/settings/settings";
import { AppStateContext } from "@/lib/state/contexts";
import type { AppState } from "@/lib/state/types";
import { FONT_ASSETS } from "@/lib/theme/typography";

import { CrashScreen, LaunchFailureScreen } from "./FailureScreens";
import { PresentationProvider } from "./PresentationProvider";

function RunningApp({ app, children }: { app: AppState; children: ReactNode }): ReactElement {
  const settings = useStore(app.settings);
  return (
    <AppStateContext value={app}>
      <PresentationProvider settings={settings}>
        {/* The state is above the boundary, so a render error loses no unsaved line. */}
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <ModalHost>{children}</ModalHost>
        </ErrorBoundary>
      </PresentationProvider>
    </AppStateContext>
  );
}

/** Keeps the splash screen up until the fonts and the stored theme are loaded. */
export function AppRoot({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT });
  const { outcome, isPending, retry, reset } = useLaunch();
  const isReady = (areFontsLoaded || fontError !== null) && outcome !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (outcome.ok) return <RunningApp app={outcome.app}>{children}</RunningApp>;
  return (
    <PresentationProvider settings={DEFAULT_SETTINGS}>
      <ModalHost>
        <LaunchFailureScreen
          failure={outcome.failure}
          isPending={isPending}
          onRetry={retry}
          onReset={reset}
        />
      </ModalHost>
    </PresentationProvider>
  );
}

import type { AppState, SnackbarMessage } from "./types";

export function showSnackbar(app: AppState, message: SnackbarMessage): void {
  app.snackbar.setState({ message });
}

export function hideSnackbar(app: AppState): void {
  app.snackbar.setState({ message: null });
}

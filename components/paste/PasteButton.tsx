import { ClipboardPasteButton, getStringAsync, isPasteButtonAvailable } from "expo-clipboard";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useTheme } from "@/lib/theme/ThemeContext";

const BUTTON_HEIGHT = 48;

/** Reads the clipboard on a tap. On iOS it is the system's button, which needs no prompt. */
export function PasteButton({ onPaste }: { onPaste(text: string): void }): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const [fittingHeight, setFittingHeight] = useState(0);

  // A denied read is reported like an empty clipboard, as iOS does.
  const pasteClipboard = (): Promise<void> => getStringAsync().then(onPaste, () => onPaste(""));

  if (isPasteButtonAvailable) {
    return (
      <ClipboardPasteButton
        acceptedContentTypes={["plain-text"]}
        backgroundColor={colors.accent}
        foregroundColor={colors["on-accent"]}
        cornerStyle="large"
        style={{ height: Math.max(BUTTON_HEIGHT, fittingHeight) }}
        onFittingSizeChange={({ height }) => setFittingHeight(height)}
        // Cells copied from a spreadsheet app arrive as an image, although they have text too.
        onPress={(data) => (data.type === "text" ? onPaste(data.text) : pasteClipboard())}
      />
    );
  }

  return <Button icon="content-paste" label={t("paste.title")} onPress={pasteClipboard} />;
}

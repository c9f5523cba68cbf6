import type { ReactElement } from "react";

import { useLocalization } from "@/lib/i18n/LocalizationContext";

import { AppText, type AppTextProps } from "./AppText";

/** Letter spacing breaks the joins of these languages' scripts. */
const JOINED_SCRIPT_LANGUAGES = ["ar", "hi"];

/** A small uppercase label. */
export function Overline({
  children,
  ...textProps
}: AppTextProps & { children: string }): ReactElement {
  const { language } = useLocalization();
  const letterSpacing = JOINED_SCRIPT_LANGUAGES.includes(language) ? 0 : 1;
  return (
    <AppText variant="caption" color="content-subtle" style={{ letterSpacing }} {...textProps}>
      {children.toLocaleUpperCase(language)}
    </AppText>
  );
}

import { useModal } from "@/components/modals/ModalContext";
import { SaveSheet } from "@/components/session/TitleSheets";
import { useHaptics } from "@/lib/hooks/useHaptics";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { announceText } from "@/lib/platform/screenReader";
import { useAppState } from "@/lib/state/contexts";
import { type SubmitOutcome, submitInput } from "@/lib/state/submitInput";
import { getLineAmount } from "@/lib/tape/totals";

/** Returns the = action with its feedback: haptic, announcement and the offer at the item limit. */
export function useSubmitInput(): () => SubmitOutcome {
  const app = useAppState();
  const { t, formatAmount, formatTotal } = useLocalization();
  const { showModal } = useModal();
  const playHaptic = useHaptics();

  return () => {
    const outcome = submitInput(app);
    playHaptic(outcome.status === "rejected" ? "error" : "commit");
    const { session, totals } = app.tape.getState();
    if (outcome.status === "tapeFull") {
      showModal(<SaveSheet session={session} pendingLine={outcome.line} />);
    } else if (outcome.status === "committed") {
      const result = formatAmount(getLineAmount(outcome.line));
      const total = formatTotal(totals);
      announceText(t("input.resultAnnouncement", { result, total }));
    }
    return outcome;
  };
}

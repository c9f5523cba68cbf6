import { type ReactElement, type ReactNode, use, useEffect, useRef, useState } from "react";
import { Platform, type TextInputInstance, type TextInputProps, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button, ButtonRow } from "@/components/ui/Button";
import { NumberText } from "@/components/ui/NumberText";
import { TextField } from "@/components/ui/TextField";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { localizeTypedSeparator } from "@/lib/numbers/localizeTypedSeparator";
import { countCodePoints, normalizeLabel } from "@/lib/tape/text";

import { ModalPresentedContext, useDismissInterceptor, useModal } from "./ModalContext";
import { Sheet } from "./Sheet";

interface FormSheetProps {
  header: string | ReactElement;
  label: string;
  initialText: string;
  /** In code points. Longer text is kept and marked, never cut. */
  maxLength?: number;
  inputProps?: Pick<TextInputProps, "placeholder" | "keyboardType" | "selectTextOnFocus">;
  submitLabel: string;
  /** Returns an error message, which keeps the sheet open, or null on success. */
  onSubmit(text: string): Promise<string | null> | string | null;
  /** Content above the field. */
  children?: ReactNode;
  renderBelowField?(text: string): ReactNode;
}

/** A sheet with one text field. It asks before a dismissal discards typed text. */
export function FormSheet({
  header,
  label,
  initialText,
  maxLength,
  inputProps,
  submitLabel,
  onSubmit,
  children,
  renderBelowField,
}: FormSheetProps): ReactElement {
  const { t, display } = useLocalization();
  const { closeModal } = useModal();
  const { isCompact } = useScreenLayout();
  const [text, setText] = useState(initialText);
  const [submitError, setSubmitError] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isPresented = use(ModalPresentedContext);
  const fieldRef = useRef<TextInputInstance>(null);
  const isSubmittingRef = useRef(false);
  const length = countCodePoints(normalizeLabel(text));
  const isTooLong = maxLength !== undefined && length > maxLength;
  const error = isTooLong ? t("form.tooLong", { maxLength }) : submitError;
  useAnnouncement(isConfirmingDiscard ? t("form.discardQuestion") : error);
  useDismissInterceptor(text === initialText ? null : () => setIsConfirmingDiscard(true));

  // `autoFocus` runs too early to open Android's keyboard, and ignores `selectTextOnFocus` on iOS.
  useEffect(() => {
    if (isPresented) fieldRef.current?.focus();
  }, [isPresented]);

  function changeText(nextText: string): void {
    // iOS's decimal pad has only the separator of the device's region, which may not be the app's.
    const hasDeviceSeparator = Platform.OS === "ios" && inputProps?.keyboardType === "decimal-pad";
    const { decimalSeparator } = display.numberLocale;
    setText(
      hasDeviceSeparator ? localizeTypedSeparator(text, nextText, decimalSeparator) : nextText,
    );
    setSubmitError(null);
    setIsConfirmingDiscard(false);
  }

  async function submitText(): Promise<void> {
    if (isTooLong || isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    const message = await onSubmit(text);
    // After a success the flag stays set, so that a double tap submits once.
    isSubmittingRef.current = message === null;
    setSubmitError(message);
    if (message === null) closeModal();
  }

  const buttons = isConfirmingDiscard ? (
    <>
      <AppText variant="label">{t("form.discardQuestion")}</AppText>
      <ButtonRow>
        <Button variant="dangerTinted" label={t("form.discard")} onPress={closeModal} />
        <Button label={t("form.keepEditing")} onPress={() => setIsConfirmingDiscard(false)} />
      </ButtonRow>
    </>
  ) : (
    <ButtonRow>
      <Button variant="secondary" label={t("common.cancel")} onPress={closeModal} />
      <Button label={submitLabel} disabled={isTooLong} onPress={submitText} />
    </ButtonRow>
  );

  return (
    <Sheet header={header} footer={!isCompact && buttons}>
      <View className="gap-2">
        {!isCompact && children}
        <View className="mt-1 flex-row items-end justify-between gap-3">
          <AppText aria-hidden variant="smallLabel" color="content-subtle">
            {label}
          </AppText>
          {maxLength !== undefined && (
            <NumberText
              aria-label={t("form.characterCount", { length, maxLength })}
              variant="note"
              color={isTooLong ? "danger" : "content-subtle"}
            >
              {`${length}/${maxLength}`}
            </NumberText>
          )}
        </View>
        <View
          className={`flex-row rounded-button border-[1.5px] bg-card-inset px-3.5 ${error ? "border-danger" : "border-accent"}`}
        >
          <TextField
            ref={fieldRef}
            label={label}
            value={text}
            returnKeyType="done"
            submitBehavior="submit"
            onChangeText={changeText}
            onSubmitEditing={submitText}
            {...inputProps}
          />
        </View>
        {error && (
          <AppText role="alert" variant="note" color="danger">
            {error}
          </AppText>
        )}
        {/* On a short screen the field comes first and the buttons scroll, to clear the keyboard. */}
        {isCompact && children}
        {renderBelowField?.(text)}
        {isCompact && buttons}
      </View>
    </Sheet>
  );
}

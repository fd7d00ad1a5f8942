import Pencil from "lucide-react-native/icons/pencil";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Text, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ButtonGroup } from "@/components/ui/button-group";
import { Dialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/text-field";
import { useMoveFocus } from "@/components/ui/use-move-focus";
import { useHistory } from "@/history/history-context";
import { MAX_NOTE_LENGTH } from "@/history/scan-record";
import { useSystemState } from "@/services/services-context";

type EditorStep = "closed" | "editing" | "saveFailed" | "confirmingDiscard";

interface NoteEditorProps {
  codeId: string;
  note: string;
}

/** The Add note or Edit note button, and the dialog that it opens. */
export function NoteEditor({ codeId, note }: NoteEditorProps) {
  const { t } = useTranslation();
  const history = useHistory();
  const isScreenReaderEnabled = useSystemState((system) => system.isScreenReaderEnabled);
  const [step, setStep] = useState<EditorStep>("closed");
  const [draft, setDraft] = useState(note);
  const buttonRef = useRef<View>(null);
  const messageRef = useRef<Text>(null);
  const moveFocus = useMoveFocus();
  const label = t(note === "" ? "details.note.add" : "details.note.edit");

  function openEditor() {
    setDraft(note);
    setStep("editing");
  }

  function closeEditor() {
    setStep("closed");
    moveFocus(buttonRef);
  }

  function showStep(nextStep: EditorStep) {
    setStep(nextStep);
    moveFocus(messageRef);
  }

  function requestClose() {
    if (step === "confirmingDiscard") showStep("editing");
    else if (draft.trim() === note) closeEditor();
    else showStep("confirmingDiscard");
  }

  async function saveDraft() {
    if (await history.saveNote(codeId, draft)) closeEditor();
    else setStep("saveFailed");
  }

  // One dialog holds both steps, because iOS cannot present a modal while another one closes.
  const discardQuestion = (
    <>
      <AppText ref={messageRef}>{t("details.note.discardMessage")}</AppText>
      <ButtonGroup>
        <Button label={t("details.note.keepEditing")} onPress={() => showStep("editing")} />
        <Button label={t("details.note.discard")} variant="destructive" onPress={closeEditor} />
      </ButtonGroup>
    </>
  );
  const form = (
    <>
      <AppText ref={messageRef} tone="secondaryText">
        {t("details.note.hint", { maxLength: MAX_NOTE_LENGTH })}
      </AppText>
      <TextField
        label={t("details.note.label")}
        value={draft}
        error={step === "saveFailed" ? t("history.failure.save") : undefined}
        maxLength={MAX_NOTE_LENGTH}
        // A screen reader user first hears the heading and the hint.
        autoFocus={!isScreenReaderEnabled}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={setDraft}
        onSubmitEditing={() => void saveDraft()}
      />
      <ButtonGroup>
        <Button label={t("common.cancel")} onPress={requestClose} />
        <Button label={t("details.note.save")} variant="accent" onPress={() => void saveDraft()} />
      </ButtonGroup>
    </>
  );

  return (
    <>
      <Button ref={buttonRef} icon={Pencil} label={label} onPress={openEditor} />
      <Dialog
        isVisible={step !== "closed"}
        title={step === "confirmingDiscard" ? t("details.note.discardQuestion") : label}
        onRequestClose={requestClose}
      >
        {step === "confirmingDiscard" ? discardQuestion : form}
      </Dialog>
    </>
  );
}

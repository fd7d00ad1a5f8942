import { useTranslation } from "react-i18next";
import { AppText } from "./app-text";
import { Button } from "./button";
import { ButtonGroup } from "./button-group";
import { Dialog } from "./dialog";

interface ConfirmationDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationDialog(props: ConfirmationDialogProps) {
  const { isVisible, title, message, confirmLabel, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  return (
    <Dialog isVisible={isVisible} title={title} onRequestClose={onCancel}>
      <AppText>{message}</AppText>
      <ButtonGroup>
        <Button label={t("common.cancel")} onPress={onCancel} />
        <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
      </ButtonGroup>
    </Dialog>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "./button";
import { Dialog } from "./dialog";

type ConfirmDialogProps = {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  open: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before something that cannot be taken back. */
export const ConfirmDialog = ({
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  ...dialog
}: ConfirmDialogProps): ReactElement => (
  <Dialog {...dialog}>
    <View className="flex-row flex-wrap gap-2 pt-2">
      <Button label={cancelLabel} variant="outline" className="grow" onPress={dialog.onClose} />
      <Button
        label={confirmLabel}
        variant="danger"
        className="grow"
        onPress={() => {
          dialog.onClose();
          onConfirm();
        }}
      />
    </View>
  </Dialog>
);

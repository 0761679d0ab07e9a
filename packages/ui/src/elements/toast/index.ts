import { toast } from "./sonner";

export { Toasts } from "./sonner";

type ToastAction = { label: string; onPress: () => void };

const READ_MS = 4_000;
const DECIDE_MS = 8_000;

export const showToast = (message: string, action?: ToastAction): void => {
  const id = toast(message, {
    duration: action ? DECIDE_MS : READ_MS,
    action: action && {
      label: action.label,
      onClick: () => {
        toast.dismiss(id);
        action.onPress();
      },
    },
  });
};

export const showWarning = (message: string): void => {
  toast.warning(message, { id: message, duration: DECIDE_MS });
};

export const showError = (error: unknown): void => {
  const message = error instanceof Error ? error.message : String(error);
  toast.error(message, { id: message, duration: DECIDE_MS });
};

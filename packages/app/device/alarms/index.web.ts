import { randomUUID } from "expo-crypto";
import type { Alarms, Notice } from "./contract";

const pending = new Map<string, number>();
const listeners = new Set<(href: string) => void>();

const isSupported = (): boolean => "Notification" in window;

const show = ({ title, body, href }: Notice): void => {
  if (!isSupported() || Notification.permission !== "granted") return;
  new Notification(title, { body }).addEventListener("click", () => {
    window.focus();
    if (href) for (const listener of listeners) listener(href);
  });
};

/** A page can ring only while it stays open: a reload drops what was scheduled. */
export const alarms = {
  ensurePermission: async () =>
    isSupported() && (await Notification.requestPermission()) === "granted",
  schedule: async ({ at, ...notice }) => {
    const id = randomUUID();
    const ring = (): void => {
      pending.delete(id);
      show(notice);
    };
    pending.set(id, window.setTimeout(ring, at.getTime() - Date.now()));
    return id;
  },
  cancel: async (id) => {
    window.clearTimeout(pending.get(id));
    pending.delete(id);
  },
  notify: async (notice) => show(notice),
  onOpen: (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
} satisfies Alarms;

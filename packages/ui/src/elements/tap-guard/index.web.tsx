import { type ReactNode, useEffect } from "react";
import { SECOND_TAP } from "./second-tap";

const CONTROL = "button, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]";
const TEXT = "input, textarea, [dir=auto]";

let shield: HTMLElement | undefined;

let pressedAt = { clientX: 0, clientY: 0 };

const notePress = ({ clientX, clientY }: PointerEvent): void => {
  pressedAt = { clientX, clientY };
};

export const allowSecondTap = (): void => shield?.remove();

const swallow = (event: Event): void => {
  event.preventDefault();
  event.stopPropagation();
};

const coverSpot = ({ target, detail, clientX, clientY }: MouseEvent): void => {
  const isFromKeyboard = detail === 0;
  if (isFromKeyboard || target === shield || !(target instanceof Element)) return;
  // A double click there selects a word.
  if (target.closest(TEXT) && !target.closest(CONTROL)) return;

  const { withinMs, withinPx } = SECOND_TAP;
  // A mouse ends a swipe with a click too.
  if (Math.hypot(clientX - pressedAt.clientX, clientY - pressedAt.clientY) > withinPx) return;

  const cover = document.createElement("div");
  cover.style.cssText = `position: fixed; z-index: 2147483647; pointer-events: auto; cursor: pointer;
    left: ${clientX - withinPx}px; top: ${clientY - withinPx}px; padding: ${withinPx}px;
    border-radius: 50%; touch-action: manipulation; -webkit-tap-highlight-color: transparent`;
  for (const name of ["pointerdown", "mousedown", "click"]) cover.addEventListener(name, swallow);
  shield?.remove();
  shield = document.body.appendChild(cover);
  cover.animate(null, withinMs).onfinish = () => cover.remove();
};

/**
 * Covers the tapped spot for a moment. Dialogs and toasts are drawn outside the app's root and hear
 * the pointer for themselves, so only an element above them all can take the second tap.
 */
export const TapGuard = ({ children }: { children: ReactNode }): ReactNode => {
  useEffect(() => {
    document.addEventListener("click", coverSpot, true);
    document.addEventListener("pointerdown", notePress, true);
    return () => {
      document.removeEventListener("click", coverSpot, true);
      document.removeEventListener("pointerdown", notePress, true);
    };
  }, []);
  return children;
};

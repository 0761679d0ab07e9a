import type { Recipe } from "@recipe-writer/core/schemas";
import { showToast } from "@recipe-writer/ui";
import { router, usePathname } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useCancelDelivery } from "../../ai/use-cancel-delivery";
import { appStore } from "../../atoms/store";
import { alarms } from "../../device/alarms";
import { useOnline } from "../../device/connection";
import { haptics } from "../../device/haptics";
import { liveProgress } from "../../device/live-progress";
import { useDrawIcon } from "../icon/use-draw-icon";
import { tellIdeas } from "../ideas/current-ideas";
import { currentJobAtom, dispatch } from "./current-job";
import { describeJob } from "./flow/describe-job";
import { isStuck, type WriteJob } from "./flow/job";

const notifyIfAway = (title: string, body: string, href: string): void => {
  if (AppState.currentState !== "active")
    alarms.notify({ title, body, href }).catch(() => undefined);
};

const useResuming = (): void => {
  useEffect(() => {
    liveProgress.endLeftovers();
    dispatch({ type: "relaunched" });
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "active") dispatch({ type: "nudged" });
    });
    return () => appState.remove();
  }, []);

  // The clean-up of being offline is the moment of coming back.
  const online = useOnline();
  useEffect(() => (online ? undefined : () => dispatch({ type: "nudged" })), [online]);
};

/** Carries a write on whichever screen is open, and tells the cook how it ended. */
export const WritingJobs = (): null => {
  useResuming();
  useCancelDelivery();
  const job = useAtomValue(currentJobAtom);
  const isWatched = usePathname() === "/writing";
  const drawIcon = useDrawIcon();

  const handOver = (recipe: Recipe): void => {
    const href = `/recipe/${recipe.id}`;
    notifyIfAway(recipe.title, "Your recipe is ready", href);
    haptics.success();
    tellIdeas({ type: "written", title: recipe.title, recipeId: recipe.id });
    if (isWatched) {
      // Going back from the recipe then leads to the Library, where it now is.
      router.dismissTo("/");
      router.push(href);
    } else {
      showToast(`${recipe.title} is ready`, { label: "Open", onPress: () => router.push(href) });
    }
    dispatch({ type: "dropped" });
    drawIcon(recipe);
  };

  const callForHelp = (stuck: WriteJob): void => {
    notifyIfAway(stuck.request.title, describeJob(stuck), "/writing");
    if (isWatched) return;
    showToast(`${stuck.request.title}: ${describeJob(stuck)}`, {
      label: "View",
      onPress: () => router.navigate("/writing"),
    });
  };

  const onJob = useEffectEvent((changed: WriteJob) => {
    if (changed.status.kind === "saved") handOver(changed.status.recipe);
    else if (isStuck(changed)) callForHelp(changed);
  });
  useEffect(() => {
    // At launch, the stored job has moved on by the time this runs.
    if (job && job === appStore.get(currentJobAtom)) onJob(job);
  }, [job]);

  return null;
};

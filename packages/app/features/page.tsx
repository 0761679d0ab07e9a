import { Screen, type ScreenProps } from "@recipe-writer/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";

/** A screen opened from a link or a notification has nothing behind it but the Library. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace("/"));

/** Any screen but the Library: it has a way back. */
export const Page = (props: ScreenProps): ReactElement => <Screen onBack={goBack} {...props} />;

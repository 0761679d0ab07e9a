/** Fixed when the app is bundled. */
export const configuredAddress: string | undefined =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "") || undefined;

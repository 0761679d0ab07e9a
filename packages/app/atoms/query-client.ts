import { QueryClient } from "@tanstack/react-query";

// Files work offline, and the AI calls report being offline themselves, so nothing is paused.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});

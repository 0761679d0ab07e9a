import { AVAILABILITIES, type Availability, type OnDeviceAi } from "./contract";

// "?onDeviceAi=unsupported" on the first load previews what such a phone shows.
const previewed = new URLSearchParams(location.search).get("onDeviceAi");
let state: Availability = AVAILABILITIES.find((known) => known === previewed) ?? "available";

/** A browser sorts by the rules, which are always there. */
export const onDeviceAi = {
  availability: async () => state,
  download: async () => {
    if (state === "downloadable") state = "available";
  },
  sort: async () => undefined,
} satisfies OnDeviceAi;

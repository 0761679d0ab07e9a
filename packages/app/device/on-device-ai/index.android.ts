import type { OnDeviceAi } from "./contract";
import { sortWithModel } from "./sort-with-model";
import { MAX_REPLY_TOKENS } from "./sorting-prompt";
import { availability, systemModel } from "./system-model";

export const onDeviceAi = {
  availability,
  download: async () => {
    if ((await availability()) !== "downloadable") return;
    await systemModel.download().catch((cause: unknown) => {
      throw new Error("The download failed. Check your connection and free space.", { cause });
    });
  },
  sort: sortWithModel((prompt) => systemModel.generate(prompt, MAX_REPLY_TOKENS)),
} satisfies OnDeviceAi;

import { recipeFileName, slugOf, writeRecipeFile } from "@recipe-writer/core/files";
import { sharedCopy } from "@recipe-writer/core/recipe";
import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import {
  Dialog,
  Icon,
  Notice,
  PALETTES,
  PressableCard,
  Spinner,
  showToast,
  Text,
  useAfterPaint,
} from "@recipe-writer/ui";
import { FileBraces, FileText, ImageIcon } from "@recipe-writer/ui/icons";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { type ReactElement, useRef } from "react";
import { View, type ViewInstance } from "react-native";
import { match } from "ts-pattern";
import { settingsAtom } from "../../atoms/settings";
import { sharing } from "../../device/sharing";
import { type Handout, handoutOf, sharedMark } from "./handout";
import { handoutHtml } from "./handout-html";
import { HandoutPicture } from "./handout-picture";

const FORMATS = [
  { name: "Recipe file", use: "Opens in Recipe Writer", icon: FileBraces },
  { name: "Image", use: "For a message", icon: ImageIcon },
  { name: "PDF", use: "To print or keep", icon: FileText },
] as const;

type Format = (typeof FORMATS)[number]["name"];
type ShareProps = { recipe: Recipe; onClose: () => void };

const paperOf = (recipe: Recipe, units: UnitSystem): Handout =>
  handoutOf(recipe, units, PALETTES.light);

const ShareChoices = ({ recipe, onClose }: ShareProps): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const picture = useRef<ViewInstance>(null);
  // The dialog shows first. The picture is ready before a finger can reach "Image".
  const isPainted = useAfterPaint();
  const slug = slugOf(recipe.title);

  const share = useMutation({
    mutationFn: async (format: Format) =>
      match(format)
        .with("Recipe file", () =>
          sharing.file({ name: recipeFileName(recipe), text: writeRecipeFile(sharedCopy(recipe)) }),
        )
        .with(
          "Image",
          () => picture.current && sharing.image({ name: `${slug}.png`, view: picture.current }),
        )
        .with("PDF", () =>
          sharing.pdf({ name: `${slug}.pdf`, html: handoutHtml(paperOf(recipe, units)) }),
        )
        .exhaustive(),
    onSuccess: (outcome) => {
      if (outcome === "downloaded") showToast("Saved to your downloads");
      onClose();
    },
  });

  return (
    <>
      <Dialog
        title="Share as"
        detail={`It will say “${sharedMark(recipe)}”. Your notes and history stay with you.`}
        open
        onClose={onClose}
      >
        {FORMATS.map(({ name, use, icon }) => (
          <PressableCard
            key={name}
            disabled={share.isPending}
            onPress={() => share.mutate(name)}
            className="flex-row items-center py-3"
          >
            <Icon as={icon} tone="accent" size={24} />
            <View className="flex-1">
              <Text variant="label">{name}</Text>
              <Text variant="small" tone="muted">
                {use}
              </Text>
            </View>
            {share.isPending && share.variables === name && <Spinner label="Preparing" />}
          </PressableCard>
        ))}
        {share.isError && (
          <Notice tone="danger" title="Couldn't share it" detail={share.error.message} />
        )}
      </Dialog>
      {isPainted && <HandoutPicture handout={paperOf(recipe, units)} ref={picture} />}
    </>
  );
};

export const ShareDialog = ({
  open,
  ...props
}: ShareProps & { open: boolean }): ReactElement | null =>
  open ? <ShareChoices {...props} /> : null;

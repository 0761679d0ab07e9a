import type { Suggestion } from "@recipe-writer/core/schemas";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { drawOnDevice } from "../../ai/use-ai-client";
import { DishIcon } from "./dish-icon";

const SIZE = 56;

/** A suggestion's picture. It is drawn on the device, so it uses no quota and no network. */
export const CardIcon = ({ card }: { card: Suggestion }): ReactElement => {
  const { title, uses = [], needs = [] } = card;
  const request = { title, garnishes: [...uses, ...needs] };
  const { data } = useQuery({
    queryKey: ["card-icon", request],
    queryFn: () => drawOnDevice(request),
    staleTime: Number.POSITIVE_INFINITY,
  });
  return <DishIcon title={title} iconPng={data} size={SIZE} />;
};

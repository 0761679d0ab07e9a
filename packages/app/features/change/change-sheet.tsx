import { zodResolver } from "@hookform/resolvers/zod";
import { rulesInForce } from "@recipe-writer/core/diets";
import { changeRequestSchema } from "@recipe-writer/core/protocol";
import { LIMITS, type Recipe } from "@recipe-writer/core/schemas";
import { Button, Notice, Sheet, showToast, Text } from "@recipe-writer/ui";
import { Check } from "@recipe-writer/ui/icons";
import { type ReactElement, useEffect } from "react";
import { useForm } from "react-hook-form";
import { RuleSummary, useSavedRuleNames } from "../diets";
import { BodyDiff } from "../diff/body-diff";
import { RequestForm } from "./request-form";
import { StillRuledOut } from "./still-ruled-out";
import { useChange } from "./use-change";

const resolver = zodResolver(changeRequestSchema.pick({ request: true }));

type ChangeSheetProps = {
  recipe: Recipe;
  open: boolean;
  onClose: () => void;
  /** Fills the field whenever it is set or changes. The cook still sends it. */
  request?: string;
};

export const ChangeSheet = ({ recipe, open, onClose, request }: ChangeSheetProps): ReactElement => {
  // Kept here, not in the sheet's content, so that closing it loses no typed words.
  const form = useForm({ defaultValues: { request: "" }, resolver });
  useEffect(() => {
    if (request) form.setValue("request", request.slice(0, LIMITS.requestChars));
  }, [form, request]);
  const saved = useSavedRuleNames();
  const change = useChange(recipe, {
    onProposed: () => {
      if (!open) showToast("Your change is ready. Tap Change to review it");
    },
    onAccepted: () => {
      form.reset();
      onClose();
      showToast("Recipe changed");
    },
  });
  const { proposal, isSaving, saveError } = change;

  const rules = rulesInForce({ rules: saved }, proposal?.request);

  const verdict = proposal && (
    <>
      {saveError && <Notice tone="danger" title={saveError.message} className="w-full" />}
      <Button
        label="Discard"
        variant="outline"
        className="grow"
        disabled={isSaving}
        onPress={change.discard}
      />
      <Button
        label="Accept"
        icon={Check}
        className="grow"
        busy={isSaving}
        onPress={() => change.accept(proposal)}
      />
    </>
  );

  return (
    <Sheet title="Change recipe" open={open} onClose={onClose} footer={verdict}>
      {proposal ? (
        <>
          <Text role="status" tone="muted">
            “{proposal.request}”
          </Text>
          <StillRuledOut body={proposal.body} rules={rules} />
          <BodyDiff before={proposal.base} after={proposal.body} />
          <RuleSummary ingredients={proposal.body.ingredients} rules={rules} />
        </>
      ) : (
        <RequestForm form={form} change={change} />
      )}
    </Sheet>
  );
};

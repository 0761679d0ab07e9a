import { FAILURE_MESSAGES } from "@recipe-writer/core/protocol";
import { LIMITS } from "@recipe-writer/core/schemas";
import { Button, IconButton, Notice, SheetInput, Spinner, Text } from "@recipe-writer/ui";
import { SendHorizontal } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { AiNotice, useAiGate } from "../../ai";
import { RuleChips } from "../diets";
import { FormField } from "../form-field";
import type { Change } from "./use-change";

type RequestFormProps = { form: UseFormReturn<{ request: string }>; change: Change };

/** What a failure says beyond the notice's own title. */
const reasonIn = ({ message }: Error): string =>
  message.replace(FAILURE_MESSAGES.change_failed, "").replace(/^\. /, "");

export const RequestForm = ({ form, change }: RequestFormProps): ReactElement => {
  const { blocked } = useAiGate("change");
  const { isSending, sendError } = change;
  const request = useWatch({ control: form.control, name: "request" });
  const cannotSend = isSending || Boolean(blocked);

  const submit = form.handleSubmit((values) => {
    if (cannotSend) return;
    Keyboard.dismiss();
    change.send(values.request);
  });
  const send = (): void => void submit();

  return (
    <>
      <AiNotice feature="change" />
      <FormField
        control={form.control}
        name="request"
        input={SheetInput}
        label="What would you like to change?"
        placeholder="Make it for four, without pork"
        enterKeyHint="send"
        maxLength={LIMITS.requestChars}
        readOnly={isSending}
        onSubmitEditing={send}
        trailing={
          <IconButton
            label="Send"
            icon={SendHorizontal}
            variant="primary"
            className="h-12 w-12"
            disabled={cannotSend}
            onPress={send}
          />
        }
      />
      {!isSending && (
        <RuleChips text={request} waived={change.waived} onChange={change.setWaived} />
      )}
      {isSending ? (
        <View className="flex-row items-center gap-3">
          <Spinner label="Working on the change" />
          <Text tone="muted" className="flex-1">
            Rewriting the recipe
          </Text>
          <Button label="Stop" variant="outline" size="small" onPress={change.stop} />
        </View>
      ) : sendError && !blocked ? (
        <Notice
          tone="danger"
          title={FAILURE_MESSAGES.change_failed}
          detail={reasonIn(sendError) || "Your recipe is as it was."}
        >
          <Button label="Retry" variant="outline" size="small" onPress={send} />
        </Notice>
      ) : (
        <Text variant="small" tone="muted">
          You see what changes before anything is saved.
        </Text>
      )}
    </>
  );
};

import { FAILURE_MESSAGES } from "@recipe-writer/core/protocol";
import { Button, CheckRow, Notice, Text } from "@recipe-writer/ui";
import { WifiOff } from "@recipe-writer/ui/icons";
import { PROVIDERS, type Provider } from "@recipe-writer/writer";
import { type ReactElement, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import { useOnline } from "../../device/connection";
import { secrets } from "../../device/secrets";
import { FormField } from "../form-field";
import { useOwnKeyForm } from "./use-own-key-form";

const OTHER: Provider = { name: "Other", baseUrl: "", model: "" };

const KEEPING = secrets.survivesRestart
  ? "It stays in this device's secure storage"
  : "A browser has no secure storage, so it is forgotten when this page closes";

const providerAt = (address: string): Provider | undefined =>
  PROVIDERS.find(({ baseUrl }) => baseUrl === address);

const VERBATIM = { autoCapitalize: "none", autoComplete: "off", autoCorrect: false } as const;

export const OwnKeyForm = (): ReactElement => {
  const { form, saved, test, remove } = useOwnKeyForm();
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const address = useWatch({ control, name: "baseUrl" });
  const [provider, setProvider] = useState(providerAt(address) ?? OTHER);
  const online = useOnline();

  const choose = (chosen: Provider): void => {
    if (chosen === provider) return;
    const { baseUrl, model } =
      saved && (providerAt(saved.baseUrl) ?? OTHER) === chosen ? saved : chosen;
    setProvider(chosen);
    form.reset({ baseUrl, model, key: form.getValues("key") });
  };

  return (
    <>
      {saved ? (
        <Notice
          title={`Key saved for ${providerAt(saved.baseUrl)?.name ?? new URL(saved.baseUrl).host}`}
          detail={`Recipes are written by ${saved.model}.`}
        />
      ) : (
        <Text variant="small" tone="muted">
          Choose your provider, paste your key and test it. Your provider bills you for what you
          use.
        </Text>
      )}
      <View role="radiogroup" aria-label="Provider" className="flex-row flex-wrap">
        {[...PROVIDERS, OTHER].map((option) => (
          <CheckRow
            key={option.name}
            role="radio"
            label={option.name}
            checked={option === provider}
            onChange={() => choose(option)}
            className="min-w-32 basis-1/2"
          />
        ))}
      </View>
      {provider === OTHER && (
        <FormField
          {...VERBATIM}
          name="baseUrl"
          control={control}
          label="OpenAI-compatible address"
          placeholder="https://example.com/v1"
          inputMode="url"
        />
      )}
      <FormField {...VERBATIM} name="model" control={control} label="Model" />
      <FormField
        {...VERBATIM}
        name="key"
        control={control}
        label="Key"
        placeholder={saved?.baseUrl === address ? "Saved. Paste to replace it" : undefined}
        secureTextEntry
        onSubmitEditing={online && !isSubmitting ? test : undefined}
      />
      <Text variant="small" tone="muted">
        Your key goes only to your provider. {KEEPING}.
      </Text>
      {errors.root?.message ? <Notice tone="danger" title={errors.root.message} /> : null}
      {!online && <Notice tone="warning" icon={WifiOff} title={FAILURE_MESSAGES.offline} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Test"
          className="grow"
          busy={isSubmitting}
          disabled={!online}
          onPress={test}
        />
        <Button
          label="Remove"
          variant="outline"
          className="grow"
          disabled={!saved || isSubmitting}
          onPress={remove}
        />
      </View>
    </>
  );
};

import { zodResolver } from "@hookform/resolvers/zod";
import { Button, Text } from "@recipe-writer/ui";
import { FileText, Globe } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useOnline } from "../../device/connection";
import { FormField } from "../form-field";
import { addressSchema } from "./address";
import { ImportPage, OfflineNotice } from "./parts";

const formSchema = z.object({ url: addressSchema });

type AddressFormProps = { url: string; onRead: (url: string) => void; onPaste: () => void };

export const AddressForm = ({ url, onRead, onPaste }: AddressFormProps): ReactElement => {
  const online = useOnline();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { url } });
  const submit = form.handleSubmit((fields) => onRead(fields.url));

  return (
    <ImportPage footer={<Button label="Read page" disabled={!online} onPress={() => submit()} />}>
      {!online && <OfflineNotice />}
      <FormField
        control={form.control}
        name="url"
        label="Web address"
        icon={Globe}
        placeholder="example.com/soup"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => online && submit()}
      />
      <Text variant="small" tone="muted">
        On a phone, you can also share a page from the browser to Recipe Writer. You see the recipe
        before it is saved.
      </Text>
      <Button label="Paste text instead" icon={FileText} variant="outline" onPress={onPaste} />
    </ImportPage>
  );
};

import * as Primitive from "@rn-primitives/dialog";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from "react-native";
import { X } from "../icons";
import { IconButton } from "./button";
import { Text } from "./text";

type DialogProps = {
  title: string;
  detail?: string;
  open: boolean;
  onClose: () => void;
  children: ReactNode;
};

const MAX_WIDTH = 440;

/** On phones the content moves to the root, so keep a field's state in a child of the dialog. */
export const Dialog = ({
  title,
  detail,
  open,
  onClose,
  children,
}: DialogProps): ReactElement | null => {
  const { width, height } = useWindowDimensions();
  if (!open) return null;

  return (
    <Primitive.Root open onOpenChange={onClose} className="absolute">
      <Primitive.Portal>
        <Primitive.Overlay className="absolute web:fixed inset-0 web:cursor-default items-center justify-center bg-black/60">
          <KeyboardAvoidingView behavior="padding">
            <Primitive.Content
              style={{ width: Math.min(width - 32, MAX_WIDTH), maxHeight: height * 0.8 }}
              className="rounded-lg border border-border bg-card shadow-lg"
            >
              <View className="flex-row items-center gap-2 pt-2 pr-2 pl-5">
                <Primitive.Title asChild>
                  <Text variant="heading" className="flex-1 py-2">
                    {title}
                  </Text>
                </Primitive.Title>
                <IconButton label="Close" icon={X} tone="muted" onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-5 pt-1 pb-5"
              >
                {detail ? (
                  <Primitive.Description asChild>
                    <Text tone="muted">{detail}</Text>
                  </Primitive.Description>
                ) : null}
                {children}
              </ScrollView>
            </Primitive.Content>
          </KeyboardAvoidingView>
        </Primitive.Overlay>
      </Primitive.Portal>
    </Primitive.Root>
  );
};

import { Button, Field } from "@recipe-writer/ui";
import { type ReactElement, useState } from "react";
import { LeaveGuard } from "../edit/leave-guard";

const MOST_LINES_SHOWN = 4;

type ListFieldProps = {
  label: string;
  placeholder: string;
  /** Calls `clear` once the text is taken. What it throws is shown, and the text is kept. */
  onAdd(text: string, clear: () => void): void;
};

/** Takes one typed thing, or a pasted list of them. */
export const ListField = ({ label, placeholder, onAdd }: ListFieldProps): ReactElement => {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  const add = (): void => {
    try {
      onAdd(text, () => setText(""));
    } catch (failure) {
      setError((failure as Error).message);
    }
  };

  // The field has many lines so that a pasted list keeps its own. Return at its end still adds.
  const onChangeText = (next: string): void => {
    setError(undefined);
    if (next === `${text}\n`) add();
    else setText(next);
  };

  return (
    <>
      <Field
        label={label}
        hideLabel
        placeholder={placeholder}
        multiline
        numberOfLines={Math.min(text.split("\n").length, MOST_LINES_SHOWN)}
        autoCapitalize="none"
        value={text}
        error={error}
        onChangeText={onChangeText}
        trailing={<Button label="Add" onPress={add} />}
      />
      <LeaveGuard active={text.trim() !== ""} />
    </>
  );
};

import { Button, Field, Notice } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { ImportPage } from "./parts";

type PasteFormProps = {
  text: string;
  problem?: string;
  onChange: (text: string) => void;
  onSort: () => void;
};

export const PasteForm = ({ text, problem, onChange, onSort }: PasteFormProps): ReactElement => (
  <ImportPage
    footer={
      <>
        {problem ? <Notice tone="danger" title={problem} /> : null}
        <Button label="Sort text" disabled={text.trim() === ""} onPress={onSort} />
      </>
    }
  >
    <Field
      label="Recipe text"
      placeholder="Paste the title, ingredients and steps"
      multiline
      autoFocus={text === ""}
      style={{ height: 360 }}
      value={text}
      onChangeText={onChange}
    />
  </ImportPage>
);

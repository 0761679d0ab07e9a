import type { ReactElement } from "react";
import { Search } from "../icons";
import { Field, type FieldProps } from "./field";

export const SearchField = (props: FieldProps): ReactElement => (
  <Field
    hideLabel
    icon={Search}
    placeholder={props.label}
    inputMode="search"
    enterKeyHint="search"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

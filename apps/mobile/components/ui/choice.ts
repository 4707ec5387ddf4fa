export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value extends string, Option extends Choice<Value> = Choice<Value>> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export interface LabelledAction {
  label: string;
  onPress(): void;
}

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

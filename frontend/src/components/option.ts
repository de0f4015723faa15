/** One choice of a `SegmentedControl`, `ChipGroup` or `SelectField`. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

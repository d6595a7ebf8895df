import type { ReactElement } from 'react';

interface SelectProps<Value> {
  label: string;
  /** Values by their label. The first is selected initially. */
  options: Record<string, Value>;
  onChange: (value: Value) => void;
}

export function Select<Value>({ label, options, onChange }: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        onChange={(event) => onChange(options[event.target.value] as Value)}
      >
        {Object.keys(options).map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

/** Returns options in which each value is its own label. */
export function createOptions<const Value extends string>(
  values: readonly Value[],
): Record<string, Value> {
  return Object.fromEntries(values.map((value) => [value, value]));
}

import type { ReactElement } from 'react';

interface SelectRowProps<Value> {
  label: string;
  valuesByLabel: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectRow<const Value>({
  label,
  valuesByLabel,
  value,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const optionLabels = Object.keys(valuesByLabel);
  return (
    <label className="row">
      <span className="fill">{label}</span>
      <select
        value={optionLabels.find((optionLabel) => valuesByLabel[optionLabel] === value)}
        onChange={({ target }) => onChange(valuesByLabel[target.value] as Value)}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

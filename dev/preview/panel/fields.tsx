import { useId, type ReactNode } from "react";
import { getKeys } from "../get-keys";

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function FieldGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      <div className="panel-card">{children}</div>
    </section>
  );
}

interface SelectFieldProps<Value extends string> extends FieldProps<Value> {
  /** The label of each value. */
  options: Record<Value, string>;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { label, value, options, onChange } = props;
  const id = useId();
  const values = getKeys(options);
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={(event) => onChange(values[event.target.selectedIndex])}
      >
        {values.map((optionValue) => (
          <option key={optionValue} value={optionValue}>
            {options[optionValue]}
          </option>
        ))}
      </select>
    </div>
  );
}

interface SliderFieldProps extends FieldProps<number> {
  min: number;
  max: number;
  step: number;
  valueText: string;
}

export function SliderField({ label, valueText, onChange, ...range }: SliderFieldProps) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        type="range"
        aria-valuetext={valueText}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        {...range}
      />
      <span className="field-value" aria-hidden>
        {valueText}
      </span>
    </div>
  );
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label className="field">
      <span>{label}</span>
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

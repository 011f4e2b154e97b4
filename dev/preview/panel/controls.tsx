import type {ReactElement, ReactNode} from 'react';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section className="section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  /** The label of each value. */
  choices: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="row">
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({target}) => onChange(target.value as Value)}>
        {(Object.keys(choices) as Value[]).map(choice => (
          <option key={choice} value={choice}>
            {choices[choice]}
          </option>
        ))}
      </select>
    </div>
  );
}

export function Segments<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="row">
      {label}
      <div className="segments" role="group" aria-label={label}>
        {(Object.keys(choices) as Value[]).map(choice => (
          <button
            key={choice}
            aria-pressed={choice === value}
            onClick={() => onChange(choice)}>
            {choices[choice]}
          </button>
        ))}
      </div>
    </div>
  );
}

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({label, value, onChange}: ToggleProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={({target}) => onChange(target.checked)}
      />
    </label>
  );
}

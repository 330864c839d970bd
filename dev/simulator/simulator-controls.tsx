import type { ReactNode } from 'react';

import type { PreviewDependencies } from '../preview/create-preview-dependencies';

export type SectionProps = {
  dependencies: PreviewDependencies;
  /** Closes the panel, for a trigger whose effect shows in the app. */
  closePanel: () => void;
};

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="controls">{children}</div>
    </section>
  );
}

export function Toggle({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}): ReactNode {
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={(event) => onChange(event.target.checked)} /> {label}
    </label>
  );
}

type SelectProps<Value> = { label: string; values: readonly Value[]; value: Value; onChange: (value: Value) => void };

export function Select<Value extends string>({ label, values, value, onChange }: SelectProps<Value>): ReactNode {
  return (
    <label>
      {label}{' '}
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {values.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

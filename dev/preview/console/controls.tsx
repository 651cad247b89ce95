// The console's few kinds of control, and the way that they reach the simulator.

import type { PropsWithChildren, ReactElement } from 'react';
import { askSimulator } from '../../standIns/askSimulator';
import { cell } from '../state/cell';
import { lookAgain, SIM_URL } from '../state/world';

/** Why the last order was refused, if it was. */
export const complaint = cell('');

export async function order(path: string, body: object): Promise<void> {
  try {
    complaint.set('');
    await askSimulator(SIM_URL + path, body);
    await lookAgain();
  } catch (error) {
    complaint.set((error as Error).message);
  }
}

export function Panel({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Buttons({
  actions,
}: {
  actions: Record<string, () => unknown>;
}): ReactElement {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, act]) => (
        <button key={label} onClick={act}>
          {label}
        </button>
      ))}
    </div>
  );
}

interface ChoiceProps {
  label: string;
  value: string;
  /** Labels by value. */
  options: Record<string, string>;
  onChange(value: string): unknown;
}

export function Choice({
  label,
  value,
  options,
  onChange,
}: ChoiceProps): ReactElement {
  return (
    <label>
      {label}
      <select
        name={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
      >
        {Object.entries(options).map(([option, text]) => (
          <option key={option} value={option}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

interface TickProps {
  label: string;
  on: boolean;
  onChange(on: boolean): unknown;
}

export function Tick({ label, on, onChange }: TickProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        name={label}
        checked={on}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

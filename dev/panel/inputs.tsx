import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export function Section({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint?: string }>): ReactElement {
  return (
    <section aria-label={title}>
      <header>
        <h2>{title}</h2>
        <small>{hint}</small>
      </header>
      {children}
    </section>
  );
}

interface ActionButtonProps {
  icon: IconName;
  label: string;
  /** Makes the button a toggle. */
  isPressed?: boolean;
  isDisabled?: boolean;
  onClick(): void;
}

export function ActionButton({
  icon,
  label,
  isPressed,
  isDisabled,
  onClick,
}: ActionButtonProps): ReactElement {
  return (
    <button aria-pressed={isPressed} disabled={isDisabled} onClick={onClick}>
      <Ionicons name={icon} size={16} color="inherit" aria-hidden />
      {label}
    </button>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: (readonly [value: NoInfer<Value>, label: string])[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Choice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="field" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="choice">
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionValue}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

interface OptionGroupProps<Value> {
  label: string;
  /** Values by button text. */
  options: Record<string, Value>;
  /** Omitted when the buttons are actions and have no selected state. */
  value?: Value;
  onSelect(value: Value): void;
}

export function OptionGroup<Value>({
  label,
  options,
  value,
  onSelect,
}: OptionGroupProps<Value>) {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      {Object.entries(options).map(([text, option]) => (
        <button
          key={text}
          aria-pressed={value === undefined ? undefined : option === value}
          onClick={() => onSelect(option)}>
          {text}
        </button>
      ))}
    </div>
  );
}

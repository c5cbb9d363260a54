import {type FormEvent, useState} from 'react';

interface TextFormProps {
  label: string;
  placeholder: string;
  buttonText: string;
  onSubmit(value: string): void;
}

export function TextForm({
  label,
  placeholder,
  buttonText,
  onSubmit,
}: TextFormProps) {
  const [value, setValue] = useState('');

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    onSubmit(value.trim());
  }

  return (
    <form className="row" onSubmit={handleSubmit}>
      <span>{label}</span>
      <input
        required
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChange={event => setValue(event.target.value)}
      />
      <button>{buttonText}</button>
    </form>
  );
}

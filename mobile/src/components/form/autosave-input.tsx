import { type ReactNode, useState } from 'react';

import { Input, type InputProps } from './input';
import { Suggestions } from './suggestions';

interface AutosaveInputProps extends Omit<InputProps, 'onChange'> {
  value: string;
  /** Offered until the text is one of them. */
  suggestions?: string[];
  onChange: (text: string) => void;
}

/** For a value that is saved while it is typed. The typed text takes precedence, as the server trims the saved one. */
export function AutosaveInput({ value, suggestions = [], onChange, ...inputProps }: AutosaveInputProps): ReactNode {
  const [typedText, setTypedText] = useState<string>();

  function changeText(text: string): void {
    setTypedText(text);
    onChange(text);
  }

  return (
    <>
      <Input
        {...inputProps}
        value={typedText ?? value}
        onChangeText={changeText}
        onBlur={() => setTypedText(undefined)}
      />
      {!suggestions.includes(value) && <Suggestions suggestions={suggestions} onSelect={changeText} />}
    </>
  );
}

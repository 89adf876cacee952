import { useEffect, useRef, useState } from 'react';
import AppTextInput from './AppTextInput';
import Field from './Field';

/** A bordered input. Without a visible `label` it needs `accessibleName`. */
const TextField = ({
  label,
  accessibleName = label,
  hint,
  error,
  className = '',
  onBlur,
  ...inputProps
}) => {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-outline';

  // Focus scrolls an invalid field into view.
  useEffect(() => {
    if (error) {
      inputRef.current.focus();
    }
  }, [error]);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <AppTextInput
        ref={inputRef}
        label={accessibleName}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        className={`rounded-field border bg-surface px-4 py-3.5 ${error ? 'border-amber' : validBorderClass} ${className}`}
        {...inputProps}
      />
    </Field>
  );
};

export default TextField;

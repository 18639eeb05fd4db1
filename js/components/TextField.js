import {useState} from 'react';
import {AppText} from './AppText';
import {AppTextInput} from './AppTextInput';
import {FieldFrame} from './FieldFrame';

/** A framed text input. `inputProps` go to `InputComponent`. */
export function TextField({InputComponent = AppTextInput, suffix, hasError, onFocus, onBlur, ...inputProps}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame isFocused={isFocused} hasError={hasError} isReadOnly={inputProps.readOnly}>
      <InputComponent onFocus={handleFocus} onBlur={handleBlur} {...inputProps} />
      {suffix ? <AppText color="onSurfaceVariant">{suffix}</AppText> : null}
    </FieldFrame>
  );
}

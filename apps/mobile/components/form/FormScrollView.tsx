import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes } from '../../theme/tokens';

/** Keeps the focused field, with its hint or error, above the keyboard. */
export function FormScrollView(scrollProps: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.row}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  );
}

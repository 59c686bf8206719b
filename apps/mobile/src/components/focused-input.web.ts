import { TextInput, type View } from 'react-native';

/** React Native for Web has only the older name, and gives the field itself rather than its tag. */
export const focusedInput = () =>
  TextInput.State.currentlyFocusedField() as unknown as Pick<View, 'measureLayout'> | null;

import { TextInput, type View } from 'react-native';

export const focusedInput = (): Pick<View, 'measureLayout'> | null => TextInput.State.currentlyFocusedInput();

import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/theme';

/**
 * A themed `TextInput`. Inside a `Layer` the owner's `value` arrives one render late, which would make the
 * cursor jump, so what was just typed is shown until the owner renders again.
 */
export function Input(props: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colours, dark } = useTheme();
  const [typed, setTyped] = useState<{ text: string; over: TextInputProps }>();
  return (
    <TextInput
      placeholderTextColor={colours.placeholder}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...props}
      value={typed?.over === props && props.value !== undefined ? typed.text : props.value}
      onChangeText={(text) => {
        setTyped({ text, over: props });
        props.onChangeText?.(text);
      }}
    />
  );
}

import { Text } from './text';

export function Wordmark({ size = 28 }: { size?: number }) {
  const style = { fontSize: size, lineHeight: size * 1.25, letterSpacing: 0 };
  return (
    <Text
      role="heading"
      aria-level={1}
      aria-label="Keystand"
      variant="hero"
      allowFontScaling={false}
      style={style}
    >
      key
      <Text variant="hero" colour="link" allowFontScaling={false} style={style}>
        stand
      </Text>
    </Text>
  );
}

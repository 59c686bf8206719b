import { Text } from 'react-native';
import type { DrawText } from './base-text.types';

export const drawText: DrawText = (props, style) => <Text {...props} style={style} />;

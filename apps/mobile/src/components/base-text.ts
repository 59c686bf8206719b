import type { ComponentType } from 'react';
import { Text } from 'react-native';
import type { BaseTextProps } from './base-text.types';

export const BaseText: ComponentType<BaseTextProps> = Text;

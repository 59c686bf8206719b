import type { ComponentType } from 'react';
import { View as NativeView } from 'react-native';
import type { ViewProps } from './view.types';

export const View: ComponentType<ViewProps> = NativeView;

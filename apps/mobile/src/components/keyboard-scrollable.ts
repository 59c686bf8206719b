import { Platform } from 'react-native';

/** Props that let a browser's keyboard scroll a view even when it holds no control. */
export const keyboardScrollable = Platform.select({ web: { tabIndex: 0 as const } });

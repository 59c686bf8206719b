import { domElement } from './dom-element';
import type { ViewProps } from './view.types';

const div = domElement('div', 'view');

export const View = ({ style, accessible, ...props }: ViewProps) => div(props, style);

import { reloadAppAsync } from 'expo';

export const restart = () => void reloadAppAsync();

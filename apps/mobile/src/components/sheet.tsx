import { confirmDiscard } from '@/lib/confirm';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

interface SheetProps extends SheetFrameProps {
  open: boolean;
  /** Something was typed: ask before a swipe, Escape or Back throws it away. */
  dirty?: boolean;
}

export function Sheet({ open, dirty, onClose, ...frame }: SheetProps) {
  async function close() {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  return open ? <SheetFrame {...frame} onClose={close} /> : null;
}

import { confirmDiscard } from '@/lib/confirm';
import { Notice } from './notice';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

interface SheetProps extends SheetFrameProps {
  open: boolean;
  /** Something was typed: ask before a swipe, Escape or Back throws it away. */
  dirty?: boolean;
  /** Why it was refused. It stays in sight above the footer, wherever the body has scrolled. */
  error?: string | null;
}

export function Sheet({ open, dirty, error, footer, onClose, ...frame }: SheetProps) {
  async function close() {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  const foot = !!(error || footer) && (
    <>
      <Notice kind="error" message={error} />
      {footer}
    </>
  );
  return open ? <SheetFrame {...frame} footer={foot} onClose={close} /> : null;
}

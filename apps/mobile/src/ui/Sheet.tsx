import { Overlays } from './Overlays';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/** Rises from the bottom on a phone, and is a window on a wide screen. */
export function Sheet({
  visible = true,
  ...props
}: Omit<SheetFrameProps, 'overlay'> & { visible?: boolean }) {
  return visible ? <SheetFrame {...props} overlay={<Overlays />} /> : null;
}

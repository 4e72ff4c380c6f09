import { ModalLayer, type LayerProps } from '@/platform/layers';
import { ModalCard } from './modal-card';

/** A small task over the current screen. It is open for as long as it is mounted. */
export function Sheet(props: LayerProps) {
  return <ModalCard layer={ModalLayer} {...props} />;
}

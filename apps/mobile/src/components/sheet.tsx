import { ModalLayer } from '@/platform/layers';
import { ModalCard, type ModalCardProps } from './modal-card';

/** A small task over the current screen. It is open for as long as it is mounted. */
export function Sheet(props: Omit<ModalCardProps, 'layer'>) {
  return <ModalCard layer={ModalLayer} {...props} />;
}

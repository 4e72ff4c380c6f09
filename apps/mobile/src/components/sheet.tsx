import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { Dialog } from './dialog';
import { ModalCard, type ModalCardProps } from './modal-card';

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** iOS shows a modal over another only from inside it, so the topmost sheet hosts the dialogs. */
export function DialogHost({ sheetId }: { sheetId?: string }) {
  const isTopmost = useOpenSheets(({ ids }) => ids.at(-1) === sheetId);
  return isTopmost ? <Dialog /> : null;
}

/** A small task over the current screen. It is open for as long as it is mounted. */
export function Sheet(props: ModalCardProps) {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id]);
  return <ModalCard {...props} above={<DialogHost sheetId={id} />} />;
}

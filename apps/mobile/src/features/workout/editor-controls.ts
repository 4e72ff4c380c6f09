import type { SetAddress, SetField } from '@midfoot/shared';
import type { EditDraft } from './open-workout';

export interface FieldAddress extends SetAddress {
  field: SetField;
}

/** What an exercise or a set can ask of the editor. It keeps its identity from edit to edit. */
export interface EditorControls {
  edit: EditDraft;
  /** The workout is under way, as opposed to being written up afterwards. */
  live: boolean;
  onTick?: (at: SetAddress) => void;
  /** Points the keypad's toolbar at a field, or puts it away. */
  selectField: (at: FieldAddress | undefined) => void;
  showSetOptions: (at: SetAddress) => void;
}

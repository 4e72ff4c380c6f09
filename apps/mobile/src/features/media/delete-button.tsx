import { capitalize } from '@midfoot/shared';
import { confirm, goBack, IconButton, toast } from '@/components';
import { deleteRecord } from '@/sync';

const WORDS = {
  formAnalysis: {
    name: 'form check',
    loss: 'Its video, chat and comparisons go with it, for good.',
  },
  progressPhoto: { name: 'photo', loss: 'Its comparisons go with it, for good.' },
};

/** Deletes the screen's record and its media, which has no Undo, and leaves the screen. */
export function DeleteButton({ type, id }: { type: keyof typeof WORDS; id: string }) {
  const { name, loss } = WORDS[type];

  async function remove() {
    const question = { title: `Delete this ${name}?`, message: loss };
    if (!(await confirm({ ...question, action: 'Delete', destructive: true }))) return;
    goBack();
    deleteRecord(type, id);
    toast(`${capitalize(name)} deleted`);
  }

  return <IconButton icon="trash-outline" tone="soft" label={`Delete ${name}`} onPress={remove} />;
}

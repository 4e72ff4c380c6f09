import { StyleSheet } from 'react-native';
import { NEEDS_CONNECTION } from '@/api';
import {
  Button,
  Card,
  Column,
  confirm,
  Icon,
  IconButton,
  Inline,
  ProgressBar,
  Text,
} from '@/components';
import { space } from '@/theme';
import { useUploadShare, type Draft } from './draft-queue';
import type { UploadQueue } from './upload-queue';

export const confirmDiscardDraft = () =>
  confirm({
    title: 'Discard this draft?',
    message: 'It has not been uploaded. If you shot it in Midfoot, this is the only copy.',
    action: 'Discard',
    destructive: true,
  });

interface UploadRowProps<Details> {
  title: string;
  upload: Draft<Details>;
  queue: UploadQueue<Details>;
}

/** A draft in a list: its progress while it is sent, and otherwise why it waits. */
export function UploadRow<Details>({ title, upload, queue }: UploadRowProps<Details>) {
  const { id, problem = NEEDS_CONNECTION, refused } = upload;
  const share = useUploadShare(id);
  const waiting = share === undefined;
  const tone = waiting ? (refused ? 'bad' : 'caution') : 'accent';
  return (
    <Card style={styles.card}>
      <Inline gap="md">
        <Icon
          size={22}
          name={waiting && refused ? 'alert-circle' : 'cloud-upload-outline'}
          tone={tone}
        />
        <Column gap="none" grow>
          <Text kind="strong">{title}</Text>
          <Text kind="small" tone={waiting ? tone : 'faint'} tabular={!waiting}>
            {waiting ? problem : `Uploading · ${Math.round(share * 100)}%`}
          </Text>
        </Column>
        <Inline gap="none">
          {waiting && !refused && (
            <Button compact kind="secondary" label="Retry" onPress={() => queue.send(id)} />
          )}
          <IconButton
            icon="close"
            tone="faint"
            label={`Discard draft: ${title}`}
            onPress={async () => (await confirmDiscardDraft()) && queue.discard(id)}
          />
        </Inline>
      </Inline>
      {!waiting && <ProgressBar label={`Uploading ${title}`} share={share} height={4} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, paddingRight: space.sm },
});

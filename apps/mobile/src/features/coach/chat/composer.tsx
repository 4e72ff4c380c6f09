import { CHAT_MAX_LENGTH, countOf, newChatMessageSchema } from '@midfoot/shared';
import { Icon, Inline, TextField, Touchable } from '@/components';
import { corner, themedStyles } from '@/theme';

const COUNT_DOWN_FROM = 100;
const SEND_SIZE = 48;

interface ComposerProps {
  text: string;
  /** The lifter can go on typing, but cannot send. */
  waiting: boolean;
  onType: (text: string) => void;
  onSend: () => void;
}

export function Composer({ text, waiting, onType, onSend }: ComposerProps) {
  const styles = useStyles();
  const left = CHAT_MAX_LENGTH - [...text.trim()].length;
  return (
    <Inline align="flex-start">
      <TextField
        grow
        hideLabel
        multiline
        label="Message"
        placeholder="Ask about this lift"
        value={text}
        onChangeText={onType}
        hint={left <= COUNT_DOWN_FROM ? `${countOf(left, 'character')} left` : undefined}
        problem={left < 0 ? `Too long by ${countOf(-left, 'character')}.` : undefined}
      />
      <Touchable
        aria-label="Send"
        disabled={waiting || !newChatMessageSchema.shape.text.safeParse(text).success}
        onPress={onSend}
        style={styles.send}
      >
        <Icon name="arrow-up" size={22} tone="onFill" />
      </Touchable>
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  send: {
    width: SEND_SIZE,
    height: SEND_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.accent,
  },
}));

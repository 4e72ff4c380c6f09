import { formatNumber } from '@midfoot/shared';
import { Inline, Tag, Text } from '@/components';
import { corner, space, themedStyles } from '@/theme';

interface LeaderboardRowProps {
  rank: number;
  displayName: string;
  total: string;
  isMine: boolean;
}

export function LeaderboardRow({ rank, displayName, total, isMine }: LeaderboardRowProps) {
  const styles = useStyles();
  return (
    <Inline
      gap="md"
      accessible
      role="group"
      aria-label={`${rank}. ${displayName}${isMine ? ' (you)' : ''}: ${total}`}
      style={[styles.row, isMine && styles.mine]}
    >
      <Text kind="strong" tabular tone={rank <= 3 ? 'gold' : 'soft'} style={styles.rank}>
        {formatNumber(rank)}
      </Text>
      <Inline grow>
        <Text kind="strong" numberOfLines={1} style={styles.name}>
          {displayName}
        </Text>
        {isMine && <Tag label="You" />}
      </Inline>
      <Text tone="soft" tabular>
        {total}
      </Text>
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    borderRadius: corner.control,
    backgroundColor: palette.card,
  },
  mine: { backgroundColor: palette.tint.accent },
  rank: { minWidth: 22 },
  name: { flexShrink: 1 },
}));

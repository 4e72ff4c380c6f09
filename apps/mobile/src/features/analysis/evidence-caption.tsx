import { figureOf, type CheckEvidence, type MeasuredCheck } from '@midfoot/shared';
import { StyleSheet } from 'react-native';
import { Column, Inline, Text } from '@/components';
import { space } from '@/theme';
import { RESULTS } from './check-results';

/** The figure that was measured in the frame on screen, against what passes. */
export function EvidenceCaption({
  check,
  evidence,
}: {
  check: MeasuredCheck;
  evidence: CheckEvidence;
}) {
  return (
    <Inline gap="md" role="status" style={styles.caption}>
      <Text kind="title" tone={RESULTS[check.result].tone}>
        {figureOf(evidence)}
      </Text>
      <Column gap="none" grow>
        <Text kind="label">{evidence.label}</Text>
        <Text kind="small" tone="faint">
          Rep {evidence.rep} · Aim for {evidence.target}
        </Text>
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.md, paddingVertical: space.sm },
});

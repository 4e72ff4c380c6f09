import type { FormAnalysis } from '@midfoot/shared';
import { StyleSheet } from 'react-native';
import { Text } from '@/components';
import { space } from '@/theme';
import { Coaching } from './coaching';
import { ChangeLift } from './other-lift';
import { Safety } from './safety';
import { SinceLastTime } from './since-last-time';

function Chapter({ title }: { title: string }) {
  return (
    <Text role="heading" aria-level={2} kind="title" style={styles.chapter}>
      {title}
    </Text>
  );
}

/** The long lower part of an analysis. */
export function Advice({ analysis }: { analysis: FormAnalysis }) {
  return (
    <>
      <SinceLastTime analysis={analysis} />
      <Chapter title="Coaching" />
      <Coaching analysis={analysis} />
      <Chapter title="Safety and gear" />
      <Safety analysis={analysis} />
      <ChangeLift analysis={analysis} />
    </>
  );
}

const styles = StyleSheet.create({ chapter: { marginTop: space.md, marginBottom: -space.md } });

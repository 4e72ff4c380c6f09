import {
  findNewExercises,
  withoutAlreadyLogged,
  type ExportReading,
  type ImportAnswers,
  type Logs,
  type NewExercise,
} from '@midfoot/shared/csv';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Banner, Button, Column, ProgressBar, Row, Rows, Screen, Text } from '@/components';
import { useRecords, useUnits } from '@/sync';
import type { ChosenExport } from './choose-export';
import { ImportQuestions } from './import-questions';
import { ImportSummary } from './import-summary';
import { saveImport, type ImportPlan } from './imported-records';
import { describeLogs, entryCount, useLogs } from './logs';
import { NewExercises } from './new-exercises';
import { RowRemarks } from './row-remarks';
import { useExportReading } from './use-export-reading';

/** What of the reading the log does not have yet. */
function useAdditions(reading: ExportReading | undefined) {
  const logged = useLogs();
  const custom = useRecords('customExercise');
  if (!reading) return undefined;
  const logs = withoutAlreadyLogged(reading, logged);
  return { logs, exercises: findNewExercises(logs.workouts, custom) };
}

function Working({ label, share }: { label: string; share: number }) {
  return (
    <Column>
      <Text tone="soft">{label}…</Text>
      <ProgressBar label={label} share={share} />
    </Column>
  );
}

interface ImportFileProps {
  file: ChosenExport;
  onChooseAnother: () => void;
  onImported: (logs: Logs) => void;
}

/** Takes one file from its reading, through the preview, into the log. */
export function ImportFile({ file, onChooseAnother, onImported }: ImportFileProps) {
  const units = useUnits();
  const [answers, setAnswers] = useState<Partial<ImportAnswers>>({});
  const [leaveOutUnlikely, setLeaveOutUnlikely] = useState(false);
  const [edited, setEdited] = useState<NewExercise[]>([]);
  const [savedShare, setSavedShare] = useState(0);
  const { reading, error, isReading, share } = useExportReading(file, {
    answers,
    leaveOutUnlikely,
    units,
  });
  const saving = useMutation({
    mutationFn: (plan: ImportPlan) => saveImport(file, plan, setSavedShare),
    onSuccess: (_, plan) => onImported(plan.logs),
    gcTime: 0,
  });

  const additions = useAdditions(saving.isPending ? undefined : reading);
  const exercises = (additions?.exercises ?? []).map(({ exercise, setCount }) => ({
    exercise: edited.find(({ name }) => name === exercise.name) ?? exercise,
    setCount,
  }));
  const isAnswered = reading?.questions.every(({ id }) => answers[id]) ?? false;
  const hasAdditions = additions && entryCount(additions.logs) > 0;
  // With nothing to add, only the order of the dates could change that.
  const questions = (reading?.questions ?? []).filter(
    ({ id }) => hasAdditions || answers[id] || id === 'dayOrder',
  );
  const isWorking = saving.isPending || (!reading && !error);

  const footer =
    reading && hasAdditions ? (
      <Button
        label={isAnswered ? 'Import' : 'Answer above to import'}
        disabled={!isAnswered}
        busy={isReading}
        onPress={() =>
          saving.mutate({
            source: reading.source,
            logs: additions.logs,
            newExercises: exercises.map(({ exercise }) => exercise),
          })
        }
      />
    ) : (
      <Button icon="folder-open-outline" label="Choose another file" onPress={onChooseAnother} />
    );

  return (
    <Screen title="Import history" width="form" footer={!isWorking && footer}>
      <Rows>
        <Row
          icon="document-text-outline"
          title={file.name}
          detail={reading && `${reading.source} export`}
          control={
            !saving.isPending && (
              <Button compact kind="secondary" label="Change" onPress={onChooseAnother} />
            )
          }
        />
      </Rows>
      {error && <Banner title="Nothing was imported" message={error.message} />}
      {saving.error && (
        <Banner
          title="The import stopped part-way"
          message={`${saving.error.message} Import again to add the rest.`}
        />
      )}
      {saving.isPending && (
        <Working label={`Importing ${describeLogs(saving.variables.logs)}`} share={savedShare} />
      )}
      {!reading && !error && <Working label="Reading the file" share={share} />}
      {reading && additions && (
        <>
          <ImportQuestions questions={questions} answers={answers} onChange={setAnswers} />
          <ImportSummary
            inFile={reading}
            additions={additions.logs}
            showsWeight={isAnswered && !isReading}
          />
          <RowRemarks
            reading={reading}
            showsUnlikely={isAnswered && (hasAdditions || leaveOutUnlikely)}
            leaveOutUnlikely={leaveOutUnlikely}
            onLeaveOutUnlikely={setLeaveOutUnlikely}
          />
          <NewExercises
            exercises={exercises}
            onEdit={(exercise) => setEdited([exercise, ...edited])}
          />
        </>
      )}
    </Screen>
  );
}

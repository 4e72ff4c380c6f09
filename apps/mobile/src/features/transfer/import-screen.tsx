import { IMPORT_LIMIT_MB } from '@midfoot/shared/csv';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Banner, Button, Row, Rows, Screen, Section, Text } from '@/components';
import { useRecord } from '@/sync';
import { chooseExport, type ChosenExport } from './choose-export';
import { ImportFile } from './import-file';
import { describeLogs } from './logs';
import { PastImports } from './past-imports';

const WHERE_TO_EXPORT = [
  { app: 'Strong', path: 'Profile › Settings › Export Data' },
  { app: 'Hevy', path: 'Profile › Settings › Export & Import Data' },
  { app: 'FitNotes', path: 'Settings › Spreadsheet Export' },
  { app: 'Midfoot', path: 'Settings › Export' },
];

export function ImportScreen() {
  const [file, setFile] = useState<ChosenExport>();
  const [finished, setFinished] = useState<{ id: string; summary: string; isBody: boolean }>();
  const stillImported = useRecord('historyImport', finished?.id);
  const choosing = useMutation({
    mutationFn: chooseExport,
    onSuccess: (chosen) => chosen && setFile(chosen),
    onError: () => {
      setFile(undefined);
      setFinished(undefined);
    },
    gcTime: 0,
  });
  const choose = () => choosing.mutate();

  if (file) {
    return (
      <ImportFile
        key={file.id}
        file={file}
        onChooseAnother={choose}
        onImported={(logs) => {
          setFinished({ id: file.id, summary: describeLogs(logs), isBody: logs.body.length > 0 });
          setFile(undefined);
        }}
      />
    );
  }

  const done = stillImported && finished;
  return (
    <Screen
      title="Import history"
      width="form"
      footer={
        <>
          {done && (
            <Button
              label="See your history"
              onPress={() => router.dismissTo(done.isBody ? '/progress' : '/train')}
            />
          )}
          <Button
            kind={done ? 'secondary' : 'primary'}
            icon="folder-open-outline"
            label={done ? 'Choose another file' : 'Choose a file'}
            busy={choosing.isPending}
            onPress={choose}
          />
        </>
      }
    >
      {choosing.error && <Banner title="Nothing was imported" message={choosing.error.message} />}
      {done ? (
        <Banner
          tone="good"
          icon="checkmark-circle"
          title={`Imported ${done.summary}`}
          message="Your log, charts and PRs now include them."
        />
      ) : (
        <>
          <Text tone="soft">
            Bring your workouts with you. You see a preview before anything is saved, and importing
            again adds only what is new.
          </Text>
          <Section title="Where to get your file">
            <Rows>
              {WHERE_TO_EXPORT.map(({ app, path }) => (
                <Row key={app} title={app} detail={path} />
              ))}
            </Rows>
            <Text kind="small" tone="faint">
              A CSV file of up to {IMPORT_LIMIT_MB} MB. Imported history earns no points or badges.
            </Text>
          </Section>
        </>
      )}
      <PastImports />
    </Screen>
  );
}

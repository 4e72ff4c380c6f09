import type { FormAnalysis } from '@midfoot/shared';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import * as Speech from 'expo-speech';
import { useEffect, useRef, useState } from 'react';
import { Button } from '@/components';
import { useOnline } from '@/platform/network';
import { useMediaUri } from '@/sync';

/** The lifter asked to hear it, so it plays on a silenced phone too, over their music. */
const takeTheSpeaker = () =>
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });

function VoiceButton({
  playing,
  ...press
}: {
  playing?: boolean;
  busy?: boolean;
  onPress?: () => void;
}) {
  return (
    <Button
      compact
      repeatable
      icon={playing ? 'pause' : 'volume-high'}
      label={playing ? 'Pause coaching' : 'Play coaching'}
      {...press}
    />
  );
}

function RecordedVoice({ uri }: { uri: string }) {
  const player = useAudioPlayer(uri);
  const { playing } = useAudioPlayerStatus(player);

  async function play() {
    await takeTheSpeaker();
    if (player.currentTime >= player.duration - 0.1) await player.seekTo(0);
    player.play();
  }

  return <VoiceButton playing={playing} onPress={playing ? () => player.pause() : play} />;
}

// Android cannot pause speech, so it is read a sentence at a time and resumes at the last one.
function DeviceVoice({ text, onRead }: { text: string; onRead: () => void }) {
  const [playing, setPlaying] = useState(false);
  const read = useRef(0);

  useEffect(() => {
    if (!playing) return;
    const sentences = text.replace(/([.!?])\s+/g, '$1\n').split('\n');
    let stopped = false;
    function readOn() {
      const sentence = sentences[read.current];
      if (sentence === undefined) {
        read.current = 0;
        return setPlaying(false);
      }
      Speech.speak(sentence, {
        language: 'en',
        // In the app's own session, iOS would leave the lifter's music turned down afterwards.
        useApplicationAudioSession: false,
        onDone() {
          if (stopped) return;
          read.current += 1;
          readOn();
        },
        onError: () => void (stopped || setPlaying(false)),
      });
    }
    readOn();
    return () => {
      stopped = true;
      void Speech.stop();
    };
  }, [playing, text]);

  async function play() {
    onRead();
    await takeTheSpeaker();
    setPlaying(true);
  }

  return <VoiceButton playing={playing} onPress={playing ? () => setPlaying(false) : play} />;
}

interface VoiceoverProps {
  analysis: FormAnalysis;
  /** Called when there is no recording, and the device reads the text instead. */
  onRead: () => void;
}

export function Voiceover({ analysis, onRead }: VoiceoverProps) {
  const { voiceoverPath, voiceoverText, mediaPending } = analysis;
  const recording = useMediaUri(voiceoverPath);
  const online = useOnline();
  // Taking the voice away is what silences it under another screen.
  if (!useIsFocused()) return <VoiceButton />;
  if (recording.data) return <RecordedVoice uri={recording.data} />;
  if (recording.isLoading || (online && mediaPending && !voiceoverPath))
    return <VoiceButton busy />;
  return <DeviceVoice text={voiceoverText} onRead={onRead} />;
}

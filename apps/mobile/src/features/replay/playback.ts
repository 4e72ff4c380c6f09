import { useIsFocused } from 'expo-router';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';

/** A video on the timeline, which starts `offsetSec` into it. */
export interface Track {
  player: Pick<
    VideoPlayer,
    'currentTime' | 'playbackRate' | 'scrubbingModeOptions' | 'play' | 'pause'
  >;
  offsetSec: number;
  durationSec: number;
  fps: number;
}

interface PlaybackState {
  atSec: number;
  lengthSec: number;
  playing: boolean;
  rate: number;
}

/** What is drawn now reaches the screen one display frame later. */
const DRAW_SEC = 1 / 60;
const NEAR_END_SEC = 0.2;
const MOST_DRIFT_SEC = 0.1;
/** A phone's player reports its old position for about this long after a seek. */
const SEEK_MS = 400;

const lengthOf = ({ durationSec, offsetSec, fps }: Track) => durationSec - offsetSec - 1 / fps;

// A player is sent to the middle of a frame, where rounding cannot show the one before.
const positionFor = ({ offsetSec, fps }: Track, atSec: number) =>
  (Math.round((atSec + offsetSec) * fps) + 0.5) / fps;
const timeOf = ({ player, offsetSec, fps }: Track) => player.currentTime - offsetSec - 0.5 / fps;

/** One clock for one or two videos, and for everything that is drawn in step with them. */
export class Playback {
  readonly state;
  /** The longest first: its player keeps the time. */
  private tracks: Track[] = [];
  private untilSec = Infinity;
  private soughtAt = 0;
  private frame = 0;

  constructor(atSec: number) {
    this.state = createStore<PlaybackState>(() => ({
      atSec,
      lengthSec: 0,
      playing: false,
      rate: 1,
    }));
  }

  /** Returns the way to take the video off again, which leaves its player alone. */
  attach(track: Track): () => void {
    this.setTracks([...this.tracks, track]);
    this.align(track);
    return () => {
      this.stopClock();
      this.setTracks(this.tracks.filter((other) => other !== track));
    };
  }

  /** Brings a video to the clock's time, and to playing or resting with it. */
  align(track: Track): void {
    const { atSec, playing, rate } = this.state.getState();
    const lastSec = lengthOf(track);
    // A browser would start a video over that is played at its end.
    const runs = playing && (track === this.tracks[0] || atSec < lastSec - NEAR_END_SEC);
    if (!runs) track.player.pause();
    track.player.currentTime = positionFor(track, Math.min(atSec, lastSec));
    this.soughtAt = Date.now();
    if (!runs) return;
    // Only now, because on iOS setting a rate starts the video.
    track.player.playbackRate = rate;
    track.player.play();
  }

  /** Stops on the frame at `atSec`. */
  show(atSec: number): void {
    this.stopClock();
    this.update({ atSec });
  }

  play(fromSec?: number, untilSec = Infinity): void {
    const { atSec, lengthSec } = this.state.getState();
    if (lengthSec === 0) return;
    this.stopClock();
    this.untilSec = untilSec;
    this.update({
      atSec: fromSec ?? (atSec > lengthSec - NEAR_END_SEC ? 0 : atSec),
      playing: true,
    });
    this.frame = requestAnimationFrame(() => this.tick());
  }

  pause(): void {
    const { atSec, playing } = this.state.getState();
    if (playing) this.show(atSec);
  }

  /** Outside this mode each seek on a phone cancels the last, and a drag would show no frames. */
  setScrubbing(scrubbingModeEnabled: boolean): void {
    for (const { player } of this.tracks) player.scrubbingModeOptions = { scrubbingModeEnabled };
    this.show(this.state.getState().atSec);
  }

  toggle(): void {
    if (this.state.getState().playing) this.pause();
    else this.play();
  }

  step(frames: number): void {
    const fps = Math.max(1, ...this.tracks.map((track) => track.fps));
    this.show(this.state.getState().atSec + frames / fps);
  }

  setRate(rate: number): void {
    this.update({ rate });
  }

  /** A video can end a little before the length that its record gives. */
  ended(track: Track): void {
    const { playing, lengthSec } = this.state.getState();
    if (playing && track === this.tracks[0]) this.show(lengthSec);
  }

  private update({ atSec = this.state.getState().atSec, ...rest }: Partial<PlaybackState>) {
    const lastSec = this.state.getState().lengthSec || Infinity;
    this.state.setState({ ...rest, atSec: Math.max(0, Math.min(atSec, lastSec)) });
    for (const track of this.tracks) this.align(track);
  }

  private tick() {
    const [lead, ...others] = this.tracks;
    if (!lead) return;
    this.frame = requestAnimationFrame(() => this.tick());
    const { atSec: shownSec, lengthSec, rate } = this.state.getState();
    const atSec = Math.max(0, timeOf(lead) + DRAW_SEC * rate);
    const sinceSeekMs = Date.now() - this.soughtAt;
    if (sinceSeekMs < SEEK_MS && Math.abs(atSec - shownSec) > SEEK_MS / 1000) return;

    const endSec = Math.min(this.untilSec, lengthSec);
    if (atSec >= endSec) return this.show(endSec);
    this.state.setState({ atSec });
    const hasDrifted = (track: Track) =>
      atSec < lengthOf(track) - NEAR_END_SEC && Math.abs(timeOf(track) - atSec) > MOST_DRIFT_SEC;
    // All of them seek, so that each loses the same time in doing so.
    if (sinceSeekMs > 2 * SEEK_MS && others.some(hasDrifted)) this.update({ atSec });
  }

  private stopClock() {
    cancelAnimationFrame(this.frame);
    this.state.setState({ playing: false });
  }

  private setTracks(tracks: Track[]) {
    this.tracks = tracks.sort((a, b) => lengthOf(b) - lengthOf(a));
    this.state.setState({ lengthSec: Math.max(0, ...tracks.map(lengthOf)) });
  }
}

/** A clock that stops when its screen is covered or the app is left. */
export function usePlayback(startSec: number): Playback {
  const [playback] = useState(() => new Playback(startSec));
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) playback.pause();
    const leaving = AppState.addEventListener('change', () => playback.pause());
    return () => leaving.remove();
  }, [playback, focused]);
  return playback;
}

export const usePlaybackState = <Part>(playback: Playback, pick: (state: PlaybackState) => Part) =>
  useStore(playback.state, pick);

import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import sound from '../../assets/chime.wav';

let player: AudioPlayer | undefined;

/** Plays at the media volume, over any music, and with an iPhone's ringer switched off too. */
export async function playChime() {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  player ??= createAudioPlayer(sound);
  await player.seekTo(0);
  player.play();
}

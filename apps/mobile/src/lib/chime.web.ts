import { Asset } from 'expo-asset';
import sound from '../../assets/chime.wav';

const player = Object.assign(new Audio(), { preload: 'none', src: Asset.fromModule(sound).uri });

// Safari lets a script play only an element that was loaded during a tap.
addEventListener('click', () => player.load(), { once: true, capture: true });

/** It rejects where the browser blocks sound. expo-audio's player would leave that rejection unhandled. */
export async function playChime() {
  player.load();
  await player.play();
}

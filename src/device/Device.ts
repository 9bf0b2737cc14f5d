import type { AudioPlayer } from './audioPlayer';
import type { Camera } from './camera';
import type { Display } from './display';
import type { Files } from './files';
import type { Microphone } from './microphone';
import type { Network } from './network';
import type { Photos } from './photos';
import type { SpeechSynthesizer } from './speechSynthesizer';
import type { System } from './system';

export interface Device {
  audioPlayer: AudioPlayer;
  camera: Camera;
  display: Display;
  files: Files;
  microphone: Microphone;
  network: Network;
  photos: Photos;
  speechSynthesizer: SpeechSynthesizer;
  system: System;
}

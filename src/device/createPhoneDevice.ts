import { audioPlayer } from './audioPlayer';
import { camera } from './camera';
import type { Device } from './Device';
import { display } from './display';
import { createFiles } from './files';
import { createMicrophone } from './microphone';
import { createNetwork } from './network';
import { photos } from './photos';
import { speechSynthesizer } from './speechSynthesizer';
import { system } from './system';

export function createPhoneDevice(): Device {
  return {
    audioPlayer,
    camera,
    display,
    files: createFiles(),
    microphone: createMicrophone(),
    network: createNetwork(),
    photos,
    speechSynthesizer,
    system,
  };
}

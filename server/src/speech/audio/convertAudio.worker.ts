import { parentPort, workerData } from 'node:worker_threads';
import { convertAudio } from './convertAudio';

parentPort?.postMessage(await convertAudio(workerData));

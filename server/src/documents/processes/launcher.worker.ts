import { runProgram } from '../../runtime/programs';
import type {
  LauncherMessage,
  LauncherReply,
  LaunchRequest,
} from './launcherProtocol';

const controllerByJobId = new Map<number, AbortController>();

async function runJob(jobId: number, request: LaunchRequest): Promise<void> {
  const { program, programArguments, ...options } = request;
  const controller = new AbortController();
  controllerByJobId.set(jobId, controller);
  const result = await runProgram(program, programArguments, {
    ...options,
    signal: controller.signal,
  }).catch(() => null);
  controllerByJobId.delete(jobId);
  if (process.connected)
    process.send?.({ jobId, result } satisfies LauncherReply);
}

process.on('message', (message: LauncherMessage) => {
  if (message.type === 'run') void runJob(message.jobId, message.request);
  else controllerByJobId.get(message.jobId)?.abort();
});

process.on('disconnect', () => {
  for (const controller of controllerByJobId.values()) controller.abort();
});

export interface ErrorDescription {
  name: string;
  stack?: string;
}

/** Describes an error for the log without its message, which can quote user text. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { name: typeof error };
  const { name, message, stack = '' } = error;
  const messageIndex = stack.indexOf(message);
  // The stack keeps the original message if `message` was changed later.
  if (messageIndex < 0) return { name };
  const frames = stack
    .slice(messageIndex + message.length)
    .match(/(?<=^ +)at .+$/gm);
  return { name, stack: frames?.join('\n') };
}

import type { Mock } from 'vitest';

interface HeldCall<Result> {
  signal: AbortSignal;
  resolve(result: Result): void;
}

/** Resolves when `method` is next called, and leaves that call unsettled. */
export function holdCall<Input, Result>(
  method: Mock<(input: Input, signal: AbortSignal) => Promise<Result>>,
): Promise<HeldCall<Result>> {
  return new Promise(reportCall => {
    method.mockImplementationOnce(
      (_input, signal) =>
        new Promise(resolve => reportCall({ signal, resolve })),
    );
  });
}

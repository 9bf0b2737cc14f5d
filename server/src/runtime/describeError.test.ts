import { describe, expect, it } from 'vitest';
import { describeError } from './describeError';

describe('describeError', () => {
  it('keeps the name and the stack frames', () => {
    expect(describeError(new RangeError('message'))).toEqual({
      name: 'RangeError',
      stack: expect.stringMatching(/^at .*describeError\.test\.ts/),
    });
  });

  it.each([
    ['a message', new Error('user text')],
    ['a message that resembles a frame', new Error('\n    at user text')],
    [
      'a replaced message',
      Object.assign(new Error('user text'), { message: 'replacement' }),
    ],
    ['a thrown string', 'user text'],
  ])('leaves out %s', (_case, error) => {
    expect(JSON.stringify(describeError(error))).not.toContain('user text');
  });
});

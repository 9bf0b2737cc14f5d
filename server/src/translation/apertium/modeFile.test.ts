import { describe, expect, it } from 'vitest';
import { parseModeFile } from './modeFile';

describe('parseModeFile', () => {
  it('divides a mode at its tagger and makes each stage flush on NUL', () => {
    const stages = parseModeFile(
      "lt-proc '/my data/a.bin' | apertium-tagger -g $2 'a.prob' | lt-proc $1 'b.bin'\n",
    );

    expect(stages).toEqual({
      analysis: ["lt-proc -z '/my data/a.bin'"],
      tagger: "apertium-tagger -z -g 'a.prob'",
      generation: ["lt-proc -z -n 'b.bin'"],
    });
  });
});

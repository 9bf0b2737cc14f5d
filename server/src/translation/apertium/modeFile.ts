/** The shell commands of a mode, divided at its part-of-speech tagger. */
export interface ModeStages {
  analysis: string[];
  tagger: string;
  generation: string[];
}

function prepareCommand(command: string): string {
  return (
    command
      .trim()
      // With -z, a program flushes on NUL and keeps running.
      .replace(/^\S+/, '$& -z')
      // The generator's option: -n omits the marks on unknown words.
      .replace(' $1', ' -n')
      // An optional flag for the tagger.
      .replace(' $2', '')
  );
}

/** Parses a `.mode` file, which holds one shell pipeline. */
export function parseModeFile(content: string): ModeStages {
  const commands = content.split('|').map(prepareCommand);
  const taggerIndex = commands.findIndex(command =>
    command.startsWith('apertium-tagger '),
  );
  const tagger = commands[taggerIndex];
  if (!tagger) throw new Error('mode file has no apertium-tagger stage');
  return {
    analysis: commands.slice(0, taggerIndex),
    tagger,
    generation: commands.slice(taggerIndex + 1),
  };
}

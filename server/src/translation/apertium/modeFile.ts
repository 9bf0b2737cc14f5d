import type { Command } from './ProcessChain';

/** The stages of a mode, divided at its part-of-speech tagger. */
export interface ModeStages {
  analysis: Command[];
  tagger: Command;
  generation: Command[];
}

/**
 * `$1` is the generator's option, where `-n` omits the marks on unknown words.
 * `$2` is an optional flag for the tagger.
 */
const MODE_PARAMETERS: Record<string, string[]> = { $1: ['-n'], $2: [] };

const NULL_FLUSH_OPTION = '-z';

function parseCommand(commandLine: string): Command {
  const words = commandLine.match(/'[^']*'|\S+/g) ?? [];
  const [program = '', ...programArguments] = words.flatMap(
    word => MODE_PARAMETERS[word] ?? word.replace(/^'|'$/g, ''),
  );
  return {
    program,
    programArguments: [NULL_FLUSH_OPTION, ...programArguments],
  };
}

/** Parses a `.mode` file, which is one shell pipeline with quoted paths. */
export function parseModeFile(content: string): ModeStages {
  const commands = content.split('|').map(parseCommand);
  const taggerIndex = commands.findIndex(
    ({ program }) => program === 'apertium-tagger',
  );
  const tagger = commands[taggerIndex];
  if (!tagger) throw new Error('mode file has no apertium-tagger stage');
  return {
    analysis: commands.slice(0, taggerIndex),
    tagger,
    generation: commands.slice(taggerIndex + 1),
  };
}

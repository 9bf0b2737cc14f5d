import { SaxesParser } from 'saxes';

/** Elements whose text is not part of the document as it is read. */
const SKIPPED_ELEMENTS = new Set([
  'del', // a tracked deletion
  'moveFrom', // the old position of a tracked move
  'rt', // a phonetic guide above its base text
  'Fallback', // a second copy of a text box, for older readers
  'pPr', // paragraph properties, whose tab stops are also named `tab`
]);

const CHARACTER_BY_ELEMENT = new Map([
  ['tab', '\t'],
  ['ptab', '\t'],
  ['br', '\n'],
  ['cr', '\n'],
  ['noBreakHyphen', '-'],
]);

/**
 * Lists the paragraphs of a WordprocessingML part, those of table cells
 * included. A text box comes before the paragraph that anchors it.
 */
export async function parseWordXml(
  xmlChunks: AsyncIterable<string> | Iterable<string>,
): Promise<string[]> {
  const paragraphs: string[] = [];
  /** A text box nests its paragraphs inside another paragraph. */
  const openParagraphs: string[][] = [];
  let skippedDepth = 0;
  let isInTextElement = false;

  const appendText = (text = ''): void => {
    openParagraphs.at(-1)?.push(text);
  };
  const parser = new SaxesParser({ xmlns: true });
  parser.on('opentag', ({ local }) => {
    if (skippedDepth > 0 || SKIPPED_ELEMENTS.has(local)) skippedDepth += 1;
    else if (local === 'p') openParagraphs.push([]);
    else if (local === 't') isInTextElement = true;
    else appendText(CHARACTER_BY_ELEMENT.get(local));
  });
  parser.on('closetag', ({ local }) => {
    if (skippedDepth > 0) skippedDepth -= 1;
    else if (local === 'p')
      paragraphs.push(openParagraphs.pop()?.join('') ?? '');
    else if (local === 't') isInTextElement = false;
  });
  for (const event of ['text', 'cdata'] as const) {
    parser.on(event, text => {
      if (isInTextElement) appendText(text);
    });
  }

  for await (const chunk of xmlChunks) parser.write(chunk);
  parser.close();
  return paragraphs.flatMap(paragraph => paragraph.split('\n'));
}

const LINE_FEED = 0x0a;

/** Reads from `offset` to the end of its line. Every line ends in a line feed. */
export function readLine(file: Buffer, offset: number): string {
  return file.toString('latin1', offset, file.indexOf(LINE_FEED, offset));
}

/** Binary search in a file of sorted, non-empty ASCII lines. */
export function findLinesByPrefix(file: Buffer, prefix: string): string[] {
  let low = 0;
  let high = file.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const lineStart = file.subarray(0, middle).lastIndexOf(LINE_FEED) + 1;
    const line = readLine(file, lineStart);
    if (line < prefix) low = lineStart + line.length + 1;
    else high = lineStart;
  }

  const lines: string[] = [];
  for (let offset = low; offset < file.length;) {
    const line = readLine(file, offset);
    if (!line.startsWith(prefix)) break;
    lines.push(line);
    offset += line.length + 1;
  }
  return lines;
}

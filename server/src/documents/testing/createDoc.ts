import CFB from 'cfb';

// The least that [MS-DOC] needs: a file information block, the text as one
// UTF-16 piece, and the piece table.

const TEXT_OFFSET = 1024;

export function createCompoundFile(streams: Record<string, Buffer>): Buffer {
  const container = CFB.utils.cfb_new();
  for (const [name, content] of Object.entries(streams)) {
    CFB.utils.cfb_add(container, name, content);
  }
  return CFB.write(container, { type: 'buffer' });
}

/** Builds a Word 97 file. `isEncrypted` sets the flag but leaves the text as it is. */
export function createDoc(
  paragraphs: readonly string[],
  { isEncrypted = false } = {},
): Buffer {
  const text = paragraphs.map(paragraph => `${paragraph}\r`).join('');

  const pieceTable = Buffer.alloc(21);
  pieceTable.writeUInt8(2, 0); // clxt
  pieceTable.writeUInt32LE(16, 1); // lcb
  pieceTable.writeUInt32LE(text.length, 9); // the piece's end
  pieceTable.writeUInt32LE(TEXT_OFFSET, 15); // fc

  const header = Buffer.alloc(TEXT_OFFSET);
  header.writeUInt16LE(0xa5ec, 0); // wIdent
  header.writeUInt16LE(isEncrypted ? 0x0100 : 0, 0x0a); // fEncrypted
  header.writeUInt32LE(text.length, 0x4c); // ccpText
  header.writeUInt32LE(pieceTable.length, 0x01a6); // lcbClx

  return createCompoundFile({
    WordDocument: Buffer.concat([header, Buffer.from(text, 'utf16le')]),
    '0Table': pieceTable,
  });
}

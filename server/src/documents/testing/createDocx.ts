import { strToU8, zipSync } from 'fflate';

const OPEN_XML = 'http://schemas.openxmlformats.org';
const NAMESPACES = `xmlns:w="${OPEN_XML}/wordprocessingml/2006/main" xmlns:mc="${OPEN_XML}/markup-compatibility/2006"`;

const CONTENT_TYPES = `<Types xmlns="${OPEN_XML}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
</Types>`;

const RELATIONSHIPS = `<Relationships xmlns="${OPEN_XML}/package/2006/relationships">
<Relationship Id="rId1" Type="${OPEN_XML}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/>
</Relationships>`;

const PAGE_BREAK_XML = '<w:p><w:r><w:br w:type="page"/></w:r></w:p>';

export function createRunXml(text: string): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<w:r><w:t xml:space="preserve">${escapedText}</w:t></w:r>`;
}

export function createParagraphXml(text: string): string {
  return `<w:p>${createRunXml(text)}</w:p>`;
}

export function createPartXml(rootName: string, contentXml: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?><w:${rootName} ${NAMESPACES}>${contentXml}</w:${rootName}>`;
}

/** `otherParts` holds XML by entry name, such as `word/footnotes.xml`. */
export function createDocxFromXml(
  bodyXml: string,
  otherParts: Record<string, string> = {},
): Buffer {
  const parts = {
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': RELATIONSHIPS,
    'word/document.xml': createPartXml(
      'document',
      `<w:body>${bodyXml}</w:body>`,
    ),
    ...otherParts,
  };
  const entries = Object.entries(parts).map(([name, xml]) => [
    name,
    strToU8(xml),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

/** Builds a DOCX from the paragraphs of each page, with page breaks between. */
export function createDocx(pages: readonly (readonly string[])[]): Buffer {
  return createDocxFromXml(
    pages
      .map(paragraphs => paragraphs.map(createParagraphXml).join(''))
      .join(PAGE_BREAK_XML),
  );
}

import { expect, it } from 'vitest';
import {
  createParagraphXml,
  createPartXml,
  createRunXml,
} from '../testing/createDocx';
import { parseWordXml } from './parseWordXml';

function parseBody(bodyXml: string) {
  return parseWordXml([createPartXml('document', bodyXml)]);
}

function parseParagraph(...childrenXml: string[]) {
  return parseBody(`<w:p>${childrenXml.join('')}</w:p>`);
}

it('joins the runs of a paragraph and ignores the indentation of the XML', async () => {
  expect(
    await parseParagraph(createRunXml('Hel'), '\n  ', createRunXml('lo')),
  ).toEqual(['Hello']);
});

it('gives each table cell a paragraph', async () => {
  const cells = ['Soup', '4.50'].map(
    text => `<w:tc>${createParagraphXml(text)}</w:tc>`,
  );
  expect(
    await parseBody(`<w:tbl><w:tr>${cells.join('')}</w:tr></w:tbl>`),
  ).toEqual(['Soup', '4.50']);
});

it('reads a text box once, outside the sentence that anchors it', async () => {
  const textBox = `<w:txbxContent>${createParagraphXml('Box')}</w:txbxContent>`;
  const paragraphs = await parseParagraph(
    createRunXml('Before '),
    `<mc:AlternateContent><mc:Choice>${textBox}</mc:Choice><mc:Fallback>${textBox}</mc:Fallback></mc:AlternateContent>`,
    createRunXml('after'),
  );
  expect(paragraphs).toEqual(['Box', 'Before after']);
});

it('applies tracked changes', async () => {
  const paragraphs = await parseParagraph(
    '<w:del><w:r><w:delText>deleted</w:delText></w:r></w:del>',
    `<w:moveFrom>${createRunXml('moved')}</w:moveFrom>`,
    `<w:ins>${createRunXml('inserted')}</w:ins>`,
  );
  expect(paragraphs).toEqual(['inserted']);
});

it('gives the result of a field, not its code', async () => {
  const code = '<w:r><w:instrText>HYPERLINK "#top"</w:instrText></w:r>';
  expect(await parseParagraph(code, createRunXml('Top'))).toEqual(['Top']);
});

it('leaves out phonetic guides', async () => {
  const ruby = `<w:ruby><w:rt>${createRunXml('えき')}</w:rt><w:rubyBase>${createRunXml('駅')}</w:rubyBase></w:ruby>`;
  expect(await parseParagraph(ruby)).toEqual(['駅']);
});

it('reads tabs and line breaks, but not tab stops', async () => {
  const paragraphs = await parseParagraph(
    '<w:pPr><w:tabs><w:tab/></w:tabs></w:pPr>',
    '<w:r><w:t>a</w:t><w:tab/><w:t>b</w:t><w:br/><w:t>c</w:t></w:r>',
  );
  expect(paragraphs).toEqual(['a\tb', 'c']);
});

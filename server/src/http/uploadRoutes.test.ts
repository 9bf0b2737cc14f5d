import { MAX_UPLOAD_BYTES } from '@tolka/contract';
import { describe, expect, it } from 'vitest';
import { sendRequest } from '../testing/httpClient';
import { startHttpServer } from './testing/startHttpServer';

describe('the language of an upload', () => {
  it.each([
    ['/stt?language=en-GB', '[en] content'],
    ['/ocr?language=zh-TW', '[zh-Hant] content'],
    ['/ocr?language=auto', '[auto] content'],
    ['/ocr', '[auto] content'],
  ])('reaches the service of %s as a canonical code', async (path, text) => {
    const { url } = await startHttpServer();
    const response = await sendRequest(url, { path, body: 'content' });
    expect(response.body.text).toBe(text);
  });

  it.each([
    ['/stt', 'invalid_request'],
    ['/stt?language=auto', 'unsupported_language'],
    ['/ocr?language=', 'invalid_request'],
    ['/ocr?language=xx', 'unsupported_language'],
  ])('of %s is refused with %s', async (path, errorCode) => {
    const { url } = await startHttpServer();
    const response = await sendRequest(url, { path, body: 'content' });
    expect(response.errorCode).toBe(errorCode);
  });
});

describe('the body of an upload', () => {
  it.each([
    {},
    { 'content-type': 'application/octet-stream' },
    { 'content-type': 'application/json' },
    { 'content-type': 'text/plain; charset=utf-16' },
    { 'content-type': 'multipart/form-data' },
    { 'content-type': 'pdf' },
    { 'content-type': '' },
    { 'transfer-encoding': 'chunked' },
  ])('reaches the service unchanged with the headers %j', async headers => {
    const { url, services } = await startHttpServer();
    const body = Buffer.of(0xff, 0xfe, 0x00, 0x7b);
    await sendRequest(url, { path: '/extract', headers, body });
    expect(services.documents.extractText.mock.lastCall?.[0]).toEqual(body);
  });

  it('may be empty', async () => {
    const { url } = await startHttpServer();
    const response = await sendRequest(url, { path: '/extract', body: '' });
    expect(response.body).toEqual({ text: '0 bytes' });
  });

  it('may hold MAX_UPLOAD_BYTES', async () => {
    const { url } = await startHttpServer();
    const body = Buffer.alloc(MAX_UPLOAD_BYTES);
    const response = await sendRequest(url, { path: '/extract', body });
    expect(response.body).toEqual({ text: `${MAX_UPLOAD_BYTES} bytes` });
  });

  it.each([
    ['/stt?language=en', {}],
    ['/ocr', {}],
    ['/extract', {}],
    ['/extract', { 'transfer-encoding': 'chunked' }],
  ])('of one byte more is refused by %s with %j', async (path, headers) => {
    const { url } = await startHttpServer();
    const body = Buffer.alloc(MAX_UPLOAD_BYTES + 1);
    expect(await sendRequest(url, { path, headers, body })).toMatchObject({
      statusCode: 413,
      errorCode: 'payload_too_large',
    });
  });
});

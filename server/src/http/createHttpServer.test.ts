import { describe, expect, it } from 'vitest';
import { createTranslateRequest, sendRequest } from '../testing/httpClient';
import { startHttpServer } from './testing/startHttpServer';

describe('GET /health', () => {
  it('answers ok', async () => {
    const { url } = await startHttpServer();
    const response = await sendRequest(url, { path: '/health' });
    expect(response.body).toEqual({ status: 'ok' });
  });
});

describe('a response', () => {
  it.each([
    { path: '/dictionary?word=ice' },
    { path: '/dictionary/audio?word=ice' },
    { path: '/extract', body: 'content' },
    { path: '/unknown' },
  ])('to $path may not be stored', async request => {
    const { url } = await startHttpServer();
    const response = await sendRequest(url, request);
    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe('the rate limit', () => {
  /** Starts a server on which the client has used up its one request. */
  async function startExhaustedServer() {
    const { url } = await startHttpServer({
      environment: { RATE_LIMIT_PER_MINUTE: '1' },
    });
    await sendRequest(url, { path: '/languages' });
    return url;
  }

  it.each([
    createTranslateRequest('Hello'),
    { path: '/dictionary?word=ice' },
    { path: '/ocr', body: 'content' },
    { path: '/unknown' },
  ])('is shared by $path', async request => {
    const url = await startExhaustedServer();
    expect(await sendRequest(url, request)).toMatchObject({
      statusCode: 429,
      errorCode: 'rate_limited',
    });
  });

  it('gives the rest of its minute as Retry-After', async () => {
    const url = await startExhaustedServer();
    const { headers } = await sendRequest(url, { path: '/languages' });
    expect(Number(headers['retry-after'])).toBeGreaterThan(2);
    expect(Number(headers['retry-after'])).toBeLessThanOrEqual(60);
  });

  it('does not apply to /health', async () => {
    const url = await startExhaustedServer();
    const response = await sendRequest(url, { path: '/health' });
    expect(response.statusCode).toBe(200);
  });
});

describe('X-Forwarded-For', () => {
  /** Sends one request for each header value to a server that allows one. */
  async function listStatusCodes(trustProxy: string, values: string[]) {
    const { url } = await startHttpServer({
      environment: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: trustProxy },
    });
    const statusCodes = [];
    for (const value of values) {
      const headers = { 'x-forwarded-for': value };
      const response = await sendRequest(url, { path: '/languages', headers });
      statusCodes.push(response.statusCode);
    }
    return statusCodes;
  }
  const addresses = ['192.0.2.1', '192.0.2.2'];

  it('is ignored without TRUST_PROXY', async () => {
    expect(await listStatusCodes('', addresses)).toEqual([200, 429]);
  });

  it('is ignored from a peer that is not in TRUST_PROXY', async () => {
    expect(await listStatusCodes('10.0.0.0/8', addresses)).toEqual([200, 429]);
  });

  it('tells the clients of a trusted proxy apart', async () => {
    expect(await listStatusCodes('127.0.0.1', addresses)).toEqual([200, 200]);
  });

  it('is believed only in the part that the trusted proxy added', async () => {
    const forged = addresses.map(address => `${address}, 198.51.100.7`);
    expect(await listStatusCodes('127.0.0.1', forged)).toEqual([200, 429]);
  });

  it('counts one IPv6 network as one client', async () => {
    const sameNetwork = ['2001:db8::1', '2001:db8::2'];
    expect(await listStatusCodes('127.0.0.1', sameNetwork)).toEqual([200, 429]);
  });
});

describe('CORS', () => {
  const origin = 'https://app.example';
  const environment = { CORS_ORIGINS: origin };

  it.each(['', 'https://other.example'])(
    'does not allow an origin outside CORS_ORIGINS=%s',
    async allowedOrigins => {
      const { url } = await startHttpServer({
        environment: { CORS_ORIGINS: allowedOrigins },
      });
      const request = { path: '/languages', headers: { origin } };
      const { headers } = await sendRequest(url, request);
      expect(headers).not.toHaveProperty('access-control-allow-origin');
    },
  );

  it('answers the preflight of a listed origin', async () => {
    const { url } = await startHttpServer({ environment });
    const response = await sendRequest(url, {
      method: 'OPTIONS',
      path: '/translate',
      headers: {
        origin,
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'content-type',
      },
    });
    expect(response.headers).toMatchObject({
      'access-control-allow-origin': origin,
      'access-control-allow-headers': 'content-type',
    });
  });

  it('lets a listed origin read a 429 and its Retry-After', async () => {
    const { url } = await startHttpServer({
      environment: { ...environment, RATE_LIMIT_PER_MINUTE: '1' },
    });
    const request = { path: '/languages', headers: { origin } };
    await sendRequest(url, request);
    expect(await sendRequest(url, request)).toMatchObject({
      statusCode: 429,
      headers: {
        'access-control-allow-origin': origin,
        'access-control-expose-headers': 'retry-after',
      },
    });
  });
});

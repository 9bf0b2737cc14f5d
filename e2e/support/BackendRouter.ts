import type { Page, Request, Route } from '@playwright/test';
import {
  type ErrorCode,
  type ErrorResponse,
  HTTP_STATUS_BY_ERROR_CODE,
  type TranslateRequest,
  type TranslateResponse,
} from '@tolka/contract';
import { INLINED_BACKEND_PORT } from './preview';

type Endpoint =
  'languages' | 'translate' | 'stt' | 'ocr' | 'extract' | 'dictionary';

/** `pending` never answers, and `forward` lets the real backend answer. */
export type Reply = { status?: number; json: unknown } | 'pending' | 'forward';

export type Stubs = Partial<
  Record<Endpoint, Reply | ((request: Request) => Reply)>
>;

export function createRefusal(code: ErrorCode, language?: string): Reply {
  const json: ErrorResponse = { error: { code, message: code, language } };
  return { status: HTTP_STATUS_BY_ERROR_CODE[code], json };
}

export function createTranslation(
  result: string,
  fields: Partial<TranslateResponse> = {},
): Reply {
  return { json: { result, detectedLang: null, engine: 'llm', ...fields } };
}

export function readSourceText(request: Request): string {
  return (request.postDataJSON() as TranslateRequest).text;
}

/** Sends the app's requests to the real backend, except those with a stub. */
export class BackendRouter {
  isReachable = true;
  private stubs: Stubs = {};

  constructor(private readonly backendUrl: string) {}

  async attach(page: Page): Promise<void> {
    await page.route(`http://127.0.0.1:${INLINED_BACKEND_PORT}/**`, route =>
      this.handleRoute(route),
    );
  }

  addStubs(stubs: Stubs): void {
    this.stubs = { ...this.stubs, ...stubs };
  }

  private async handleRoute(route: Route): Promise<void> {
    if (!this.isReachable) return route.abort('connectionrefused');

    const { pathname, search } = new URL(route.request().url());
    const stub = this.stubs[pathname.slice(1) as Endpoint] ?? 'forward';
    const reply = typeof stub === 'function' ? stub(route.request()) : stub;
    if (reply === 'forward') {
      await route.continue({ url: this.backendUrl + pathname + search });
    } else if (reply !== 'pending') {
      await route.fulfill(reply);
    }
  }
}

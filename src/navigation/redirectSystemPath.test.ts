import { redirectSystemPath } from './redirectSystemPath';

let mockLinkingUrl = null;

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinkingUrl,
  clearInitialURL: () => (mockLinkingUrl = null),
}));

function createLink(ageMs) {
  return `tolka://incoming?payload=SGk&sentAt=${Date.now() - ageMs}`;
}

const LAUNCH = { path: 'tolka:///', initial: true };

describe('redirectSystemPath', () => {
  it('opens the shared text on a cold start, even if the router missed it', () => {
    const link = (mockLinkingUrl = createLink(2_000));
    expect(redirectSystemPath(LAUNCH)).toBe(link);
  });

  it('opens the shared text on a warm start', () => {
    const link = createLink(0);
    expect(redirectSystemPath({ path: link, initial: false })).toBe(link);
  });

  it('opens Home when Recents replays an old share', () => {
    mockLinkingUrl = createLink(3_600_000);
    expect(redirectSystemPath(LAUNCH)).toBe('/');
  });

  it('does not open the same link again after a reload', () => {
    mockLinkingUrl = createLink(0);
    redirectSystemPath(LAUNCH);
    expect(redirectSystemPath(LAUNCH)).toBe('/');
  });
});

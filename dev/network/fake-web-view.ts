import { serveWebView, type Host } from '@voice-coding/client';
import { createPageTracker, systemClock } from '@voice-coding/protocol';

/** A fake of a phone's web view, which loads nothing and records the calls that it gets. */
export async function openFakeWebView(
  { channel }: Host,
  sessionId: string,
  url: string,
): Promise<{ calls: string[] }> {
  const calls: string[] = [];
  const tracker = createPageTracker(url, systemClock);
  tracker.updatePage({ isLoading: false, canGoBack: true });
  await channel.request('browser.open', { sessionId, url, location: 'device' });
  function finishLoad(call: string, loadedUrl = tracker.getPage().url): void {
    calls.push(call);
    tracker.updatePage({ url: loadedUrl, isLoading: false });
  }
  serveWebView(channel, sessionId, {
    tracker,
    navigate: (nextUrl) => finishLoad(`navigate ${nextUrl}`, nextUrl),
    goBack: () => finishLoad('goBack'),
    goForward: () => finishLoad('goForward'),
    reload: () => finishLoad('reload'),
    evaluateScript: () => Promise.resolve({ text: 'Text on the phone' }),
    captureImage: () => Promise.reject(new Error('the fake web view has no image')),
    answerDialog: () => Promise.reject(new Error('the fake web view has no dialog')),
  });
  // Commands are handled in order, so this ack follows the first `browser.report`.
  await channel.request('project.list', {});
  return { calls };
}

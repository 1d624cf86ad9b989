import { setImmediate } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { createWakeLock } from './wake-lock.ts';

afterEach(() => vi.unstubAllGlobals());

/** Follows `WakeLock.cpp` of WebKit. */
function stubSafari() {
  const page = new EventTarget();
  const userActivation = { isActive: false };
  const locks = new Set();
  let isAuthorized = false;
  async function request() {
    isAuthorized ||= userActivation.isActive;
    if (!isAuthorized) throw new DOMException('Permission was denied', 'NotAllowedError');
    const sentinel = { release: () => locks.delete(sentinel) };
    locks.add(sentinel);
    return sentinel;
  }
  vi.stubGlobal('navigator', { userActivation, wakeLock: { request } });
  vi.stubGlobal('addEventListener', page.addEventListener.bind(page));
  return {
    keepScreenAwake: createWakeLock(),
    getLockCount: () => setImmediate().then(() => locks.size),
    tapPage() {
      userActivation.isActive = true;
      page.dispatchEvent(new Event('click'));
      userActivation.isActive = false;
    },
  };
}

test('acquires the lock outside a gesture after an earlier tap', async () => {
  const { keepScreenAwake, getLockCount, tapPage } = stubSafari();
  tapPage();
  expect(await getLockCount()).toBe(0);
  keepScreenAwake();
  expect(await getLockCount()).toBe(1);
});

test('repeats a refused request at the next tap, until it is disposed', async () => {
  const { keepScreenAwake, getLockCount, tapPage } = stubSafari();
  const releaseLock = keepScreenAwake();
  expect(await getLockCount()).toBe(0);
  tapPage();
  tapPage();
  expect(await getLockCount()).toBe(1);
  releaseLock();
  tapPage();
  expect(await getLockCount()).toBe(0);
});

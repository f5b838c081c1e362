import { expect, type Locator, type Page, type Request } from '@playwright/test';

const CPU_SLOWDOWN = 4;
const PRESS_DURATION_MS = 100;
const IDLE_DURATION_MS = 700;

interface Observations {
  eventDurations: Record<string, number>;
  hasShownSpinner: boolean;
}

declare global {
  interface Window {
    observations: Observations;
  }
}

export interface TapTiming {
  /** From the finger going down to the next frame, which shows the pressed state. */
  pressMs: number;
  /** From the finger lifting to the next frame, which shows the new screen or sheet. */
  releaseMs: number;
  hasShownSpinner: boolean;
  sequentialRequestCount: number;
}

/** Slows the CPU, and observes input events (Event Timing API) and loading indicators. */
export async function startObserving(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
  await page.evaluate(() => {
    window.observations = { eventDurations: {}, hasShownSpinner: false };
    const eventOptions = { type: 'event', durationThreshold: 16 };
    new PerformanceObserver((entries) => {
      for (const { name, duration } of entries.getEntries()) {
        window.observations.eventDurations[name] = duration;
      }
    }).observe(eventOptions);
    new MutationObserver(() => {
      window.observations.hasShownSpinner ||= !!document.querySelector('[role="progressbar"]');
    }).observe(document.body, { childList: true, subtree: true });
  });
}

/** A request that starts after another has finished counts as the next in a sequence. */
function trackRequests(page: Page) {
  const pendingDepths = new Map<Request, number>();
  let finishedDepth = 0;
  const recordStart = (request: Request) => {
    if (request.resourceType() === 'xhr') {
      pendingDepths.set(request, finishedDepth + 1);
    }
  };
  const recordEnd = (request: Request) => {
    finishedDepth = Math.max(finishedDepth, pendingDepths.get(request) ?? 0);
    pendingDepths.delete(request);
  };
  page.on('request', recordStart).on('requestfinished', recordEnd).on('requestfailed', recordEnd);

  return async function countSequentialRequests(): Promise<number> {
    await page.waitForTimeout(IDLE_DURATION_MS);
    await expect.poll(() => pendingDepths.size).toBe(0);
    await page.waitForTimeout(IDLE_DURATION_MS);
    page.off('request', recordStart).off('requestfinished', recordEnd);
    page.off('requestfailed', recordEnd);
    return finishedDepth;
  };
}

/** The browser reports durations in steps of 8 ms, and none below 16 ms. */
export async function measureTap(page: Page, control: Locator): Promise<TapTiming> {
  await control.hover();
  await page.evaluate(() => {
    window.observations = { eventDurations: {}, hasShownSpinner: false };
  });
  const countSequentialRequests = trackRequests(page);
  await control.click({ delay: PRESS_DURATION_MS });
  const sequentialRequestCount = await countSequentialRequests();
  const { eventDurations, hasShownSpinner } = await page.evaluate(() => window.observations);
  return {
    pressMs: eventDurations.pointerdown ?? 16,
    releaseMs: eventDurations.click ?? 16,
    hasShownSpinner,
    sequentialRequestCount,
  };
}

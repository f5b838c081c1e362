import { expect, type Locator, type Page, type Request } from '@playwright/test';

const CPU_SLOWDOWN = 4;
const PRESS_DURATION_MS = 200;
const IDLE_DURATION_MS = 400;

interface Observations {
  /** From the finger going down to the frame that shows the pressed state. */
  pressMs?: number;
  /** From the finger lifting to the next frame, which shows the new screen's header or the sheet. */
  releaseMs?: number;
  /** From the finger lifting to the frame after the last element was added, off-screen rows included. */
  completeMs?: number;
  hasShownSpinner?: boolean;
}

declare global {
  interface Window {
    observations: Observations;
  }
}

export interface TapTiming extends Observations {
  sequentialRequestCount: number;
}

/** Slows the CPU, and observes input events (Event Timing API) and loading indicators. */
export async function startObserving(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
  await page.evaluate(() => {
    window.observations = {};
    const eventOptions = { type: 'event', durationThreshold: 16 };
    new PerformanceObserver((entries) => {
      for (const { duration } of entries.getEntriesByName('click')) {
        window.observations.releaseMs = duration;
      }
    }).observe(eventOptions);
    let releaseTime = 0;
    addEventListener('pointerup', ({ timeStamp }) => (releaseTime = timeStamp), { capture: true });
    new MutationObserver(() => {
      requestAnimationFrame(() => {
        window.observations.completeMs = Math.round(performance.now() - releaseTime);
      });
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

/** Runs in the page. The pressed state is the control's first change of style. */
function observePress(control: Element): void {
  const observations: Observations = {};
  window.observations = observations;
  control.addEventListener(
    'pointerdown',
    ({ timeStamp }) => {
      const observer = new MutationObserver(() => {
        observer.disconnect();
        requestAnimationFrame(() => {
          observations.pressMs = Math.round(performance.now() - timeStamp);
        });
      });
      observer.observe(control, { attributeFilter: ['class', 'style'] });
    },
    { once: true },
  );
}

export async function measureTap(page: Page, control: Locator): Promise<TapTiming> {
  await control.hover();
  await control.evaluate(observePress);
  const countSequentialRequests = trackRequests(page);
  await control.click({ delay: PRESS_DURATION_MS });
  const sequentialRequestCount = await countSequentialRequests();
  return { ...(await page.evaluate(() => window.observations)), sequentialRequestCount };
}

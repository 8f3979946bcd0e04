const STABLE_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 120;

/**
 * Layout and media query events arrive with a rendered frame. Playwright's clock replaces
 * `requestAnimationFrame` with a timer, but a new `ResizeObserver` still waits for a real frame.
 */
function waitForRenderedFrame(): Promise<void> {
  return new Promise((resolve) => {
    const observer = new ResizeObserver(() => {
      observer.disconnect();
      setTimeout(resolve);
    });
    observer.observe(document.body);
  });
}

/**
 * Resolves when the DOM has not changed for `STABLE_FRAME_COUNT` frames, or after
 * `MAX_FRAME_COUNT` frames of an endless animation. Frames, unlike durations, stretch under load.
 */
export async function waitForStableDom(): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (let index = 0; index < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; index++) {
    await waitForRenderedFrame();
    stableFrameCount += 1;
  }
  observer.disconnect();
}

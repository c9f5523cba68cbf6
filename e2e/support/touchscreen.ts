/** Returns the center of `locator` once it is stationary and no other element covers it. */
export async function getCenter(locator) {
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends raw touches, as Playwright's touchscreen can only tap. A point's `id` is its finger. */
export async function createTouchscreen(page) {
  const devtools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    press: (points) => sendTouch("touchStart", points),
    move: (points) => sendTouch("touchMove", points),
    /** Lifts the fingers in `points`, or all of them. */
    release: (points = []) => sendTouch("touchEnd", points),
  };
}

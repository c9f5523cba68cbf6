/** Reanimated skips each of these animations when the system's Reduce Motion is on. */
export const SWIPE_SPRING = { duration: 260, dampingRatio: 0.9, overshootClamping: true };
export const FLASH_TIMING = { duration: 450 };
export const KEY_RELEASE_TIMING = { duration: 140 };

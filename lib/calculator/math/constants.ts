import { createValue, DOUBLE_DIGITS } from "./value";

// The guard digits keep all 15 reliable digits correct in a large power such as e^700.
export const PI = createValue("3.14159265358979323846264338327950288", DOUBLE_DIGITS);
export const E = createValue("2.71828182845904523536028747135266250", DOUBLE_DIGITS);
export const HALF_PI = createValue(PI.numerator.div(2), DOUBLE_DIGITS);

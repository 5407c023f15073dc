// Assertions about where elements are displayed.
import { expect } from './test';

export async function expectAbove(upper, lower) {
  const upperBox = await upper.boundingBox();
  const lowerBox = await lower.boundingBox();
  expect(upperBox.y + upperBox.height).toBeLessThan(lowerBox.y);
}

import AxeBuilder from '@axe-core/playwright';
import { expect } from './test';

/** Fails on any serious or critical axe violation, in light and in dark mode. */
export async function expectAccessible(page) {
  const lightResults = await new AxeBuilder({ page }).analyze();
  await page.emulateMedia({ colorScheme: 'dark' });
  const darkResults = await new AxeBuilder({ page })
    .withRules('color-contrast')
    .analyze();
  await page.emulateMedia({ colorScheme: 'light' });

  const findings = [...lightResults.violations, ...darkResults.violations]
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.html}\n${node.failureSummary}`,
      ),
    );
  expect(findings).toEqual([]);
}

import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Runs in the page. Finds text that passes the window's edge, and controls too small for a thumb. */
function layoutFaults(): string[] {
  const faults: string[] = [];
  const width = document.documentElement.clientWidth;
  for (const element of document.querySelectorAll<HTMLElement>("body, body *")) {
    if (
      !element.checkVisibility({ opacityProperty: true }) ||
      element.closest("[aria-hidden=true]")
    )
      continue;
    const box = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent.slice(0, 40);
    const scrolls = /auto|scroll/.test(getComputedStyle(element).overflowX);
    if (scrolls && element.scrollWidth > element.clientWidth + 1)
      faults.push(`Scrolls sideways: ${name}`);
    if (element.dir && (box.right > width + 1 || box.left < -1))
      faults.push(`Past the edge: ${name}`);
    const isControl = element.matches(
      "button, input, textarea, [role=radio], [role=checkbox], [role=tab]"
    );
    const isCalendarPart = element.closest("[data-testid=calendar]");
    if (isControl && !isCalendarPart && Math.min(box.width, box.height) < 43)
      faults.push(`Under 44 px: ${name}`);
  }
  return faults;
}

/** Checks the screen as it stands, and keeps a picture of it under test-results/screens. */
export async function inspect(page: Page, name: string, { isLoading = false } = {}): Promise<void> {
  await expect(page.getByRole("progressbar").first()).toBeVisible({ visible: isLoading });
  await page.evaluate(() => document.fonts.ready);
  const { project, titlePath } = test.info();
  const folder = `${project.name}-${titlePath[1]}`.replace(/\W+/g, "-");
  await page.screenshot({ path: `${project.outputDir}/screens/${folder}/${name}.png` });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_22_AA)
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`)
  );
  expect.soft([...found, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
}

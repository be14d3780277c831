import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'role-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
];

async function findAxeProblems(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules(AXE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

// The next two functions run in the page, so each must be self-contained.

function findControlProblems() {
  const minTargetSize = 44;
  const selector = '[tabindex="0"], button, a[href], input, textarea';
  const controls = [...document.querySelectorAll<HTMLElement>(selector)].filter(
    (control) =>
      control.checkVisibility({ opacityProperty: true }) &&
      !control.closest('[aria-hidden="true"]') &&
      control.offsetHeight > 0,
  );
  return controls.flatMap((control) => {
    const { offsetWidth, offsetHeight } = control;
    const label = control.ariaLabel ?? control.innerText;
    if (control.matches('div:not([role])')) return [`no role: "${label}"`];
    if (Math.min(offsetWidth, offsetHeight) < minTargetSize)
      return [`target is ${offsetWidth}x${offsetHeight}: "${label}"`];
    return [];
  });
}

/** Finds text cut off by a container or by the window, and words split across lines. An ellipsis is deliberate. */
function findTextProblems() {
  const tolerance = 2;
  const maxUnbrokenWordLength = 20;

  function isClipped(element: HTMLElement) {
    const box = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const { left, right, top, bottom } = parent.getBoundingClientRect();
      if (overflowX === 'hidden' && (box.left < left - tolerance || box.right > right + tolerance)) return true;
      if (overflowY === 'hidden' && (box.top < top - tolerance || box.bottom > bottom + tolerance)) return true;
      if (overflowX === 'auto' || overflowY === 'auto') return false;
    }
    return false;
  }

  function hasSplitWord(node: Node) {
    const words = [...(node.nodeValue ?? '').matchAll(/\p{Script=Latin}{2,}/gu)];
    return words.some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return (
        word.length <= maxUnbrokenWordLength && new Set([...range.getClientRects()].map(({ top }) => top)).size > 1
      );
    });
  }

  const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"]:not(input, textarea)')].filter(
    (text) => text.checkVisibility({ opacityProperty: true }) && !/ionicons/i.test(getComputedStyle(text).fontFamily),
  );
  return texts.flatMap((text) => {
    if (isClipped(text)) return [`clipped text: "${text.innerText}"`];
    return [...text.childNodes].some(hasSplitWord) ? [`word split across lines: "${text.innerText}"`] : [];
  });
}

/** Returns one line per accessibility or layout problem on the current screen. */
export async function auditScreen(page: Page) {
  const hasHeading = (await page.getByRole('heading').count()) > 0;
  return [
    ...(hasHeading ? [] : ['no heading']),
    ...(await findAxeProblems(page)),
    ...(await page.evaluate(findControlProblems)),
    ...(await page.evaluate(findTextProblems)),
  ];
}

import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from outside itself. */
function findFaults(): string[] {
  const LEAST_TARGET = 44;
  const LEAST_SCROLLER = 120;
  const SLACK = 1.5;
  const faults = new Set<string>();
  const report = (fault: string, about: string | null): void =>
    void faults.add(`${fault}: ${about?.trim().slice(0, 60)}`);

  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const isSeen = (element: Element): boolean =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden="true"]');

  const boxesOf = (node: Text, from = 0, to = node.length): DOMRect[] => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };

  const drawn: { box: DOMRect; holder: Element; scroller: Element | null }[] = [];
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const holder = node.parentElement;
    if (!holder || !node.data.trim() || !isSeen(holder)) continue;

    // A name may end in an ellipsis. A figure may not.
    const { textOverflow } = getComputedStyle(holder);
    const isShortened =
      textOverflow === 'ellipsis' &&
      (holder.scrollWidth > holder.clientWidth || holder.scrollHeight > holder.clientHeight + 4);
    if (isShortened) {
      if (node.data.includes('₦') || node.length < 32) report('cut short', node.data);
      continue;
    }

    for (const { 0: word, index } of node.data.matchAll(/₦[\d,.]*\d|[\p{L}\p{M}]{2,}/gu)) {
      if (new Set(boxesOf(node, index, index + word.length).map(({ top }) => top)).size > 1)
        report('broken across lines', word);
    }

    const boxes = boxesOf(node, 0, node.data.trimEnd().length);
    let scroller: Element | null = null;
    for (let around: Element | null = holder; around; around = around.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(around);
      if (/auto|scroll/.test(overflowY)) scroller ??= around;
      if (/auto|scroll/.test(overflowX) && around.scrollWidth > around.clientWidth) {
        scroller = around;
        break;
      }
      const edge = around.getBoundingClientRect();
      if (display === 'inline' || edge.width === 0) continue;
      // The space at the end of a wrapped line hangs outside its box.
      const hang = boxes.length > 1 ? (boxes[0]?.height ?? 0) / 3 : 0;
      const spills = boxes.some(
        (box) =>
          box.left < edge.left - SLACK ||
          box.right > edge.right + SLACK + hang ||
          (!scroller && overflowY === 'hidden' && (box.top < edge.top - 4 || box.bottom > edge.bottom + 4)),
      );
      // A row may reach into its card's padding, so only what clips, or is the text's own box, counts.
      const isFrame = overflowX !== 'visible' || getComputedStyle(around).borderLeftWidth !== '0px';
      if (spills && (isFrame || around === holder)) report('spills out of its box', node.data);
    }
    if (scroller && scroller.clientHeight < Math.min(LEAST_SCROLLER, scroller.scrollHeight - 4))
      report('too little room to scroll', `${scroller.clientHeight} px`);
    drawn.push(...boxes.map((box) => ({ box, holder, scroller })));
  }

  const overlaps = (a: DOMRect, b: DOMRect): boolean =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > a.height / 3 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > a.height / 3;
  // A toast passes over the page on purpose.
  const settled = drawn.filter(({ holder }) => !holder.closest('[role=status]'));
  settled.forEach((a, index) => {
    for (const b of settled.slice(index + 1)) {
      if (a.holder !== b.holder && a.scroller === b.scroller && overlaps(a.box, b.box))
        report('overlaps', `${a.holder.textContent?.slice(0, 28)} / ${b.holder.textContent}`);
    }
  });

  const roles = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox', 'combobox'];
  for (const control of root.querySelectorAll(`input, ${roles.map((role) => `[role=${role}]`).join()}`)) {
    if (!isSeen(control)) continue;
    const { width, height, left, right } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (Math.min(width, height) < LEAST_TARGET - 0.5)
      report(`only ${Math.round(width)} by ${Math.round(height)}`, name);
    if ((left < -SLACK || right > innerWidth + SLACK) && !control.closest('[role=group]'))
      report('off the screen', name);
  }
  return [...faults];
}

/** Text that is clipped, broken or overlapping, and controls that are too small, in the screen or dialog in front. */
export const layoutFaults = (page: Page): Promise<string[]> => page.evaluate(findFaults);

/** Changes the browser's font size setting, which the app reads when it loads. It then grows text as a phone does. */
export async function setTextSize(page: Page, percent: number): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
}

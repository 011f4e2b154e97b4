import type {Locator} from 'playwright-core';
import {expectVisible, launchPhone} from './harness';

function launchSmallPhone(scenario) {
  return launchPhone({scenario, size: '320x568', textScale: 2});
}

/** Runs in the page. Returns the words of `control` that are split over lines or not wholly visible. */
function findClippedWords(control: Element) {
  const tolerance = 1;
  const clippedWords = [];
  const walker = document.createTreeWalker(control, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const boxes = [control.getBoundingClientRect()];
    for (
      let parent = node.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      if (getComputedStyle(parent).overflow !== 'visible') {
        boxes.push(parent.getBoundingClientRect());
      }
    }
    for (const word of node.textContent.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const {left, right, top, bottom} = range.getBoundingClientRect();
      const isInside = boxes.every(
        box =>
          left >= box.left - tolerance &&
          right <= box.right + tolerance &&
          top >= box.top - tolerance &&
          bottom <= box.bottom + tolerance,
      );
      if (!isInside || range.getClientRects().length > 1) {
        clippedWords.push(word[0]);
      }
    }
  }
  return clippedWords;
}

async function expectReachableAndUnclipped(control: Locator) {
  await control.evaluate(element => element.scrollIntoView({block: 'center'}));
  // A trial click fails when another element covers the control.
  await control.click({trial: true});
  const {x, width} = await control.boundingBox();
  expect(x).toBeGreaterThanOrEqual(0);
  expect(x + width).toBeLessThanOrEqual(320);
  expect(await control.evaluate(findClippedWords)).toEqual([]);
}

async function openEditor() {
  const phone = await launchSmallPhone('no-bedtime');
  await phone.tap('Set Bedtime');
  await expectVisible(phone.getButton('Save'));
  return phone;
}

async function openPaywall() {
  const phone = await launchSmallPhone('free');
  await phone.tap('Settings');
  await phone.tap(/^Bedward Premium/);
  return phone;
}

describe('at 320 pt with text at 200%', () => {
  it('doubles the size of a button label', async () => {
    const phone = await openEditor();

    const fontSize = await phone
      .getText('Save')
      .evaluate(element => getComputedStyle(element).fontSize);

    expect(fontSize).toBe('34px');
  });

  it('shows Save', async () => {
    const phone = await openEditor();

    await expectReachableAndUnclipped(phone.getButton('Save'));
  });

  it('shows every weekday', async () => {
    const phone = await openEditor();

    const weekdays = await phone.page.getByRole('checkbox').all();

    expect(weekdays).toHaveLength(7);
    for (const weekday of weekdays) {
      await expectReachableAndUnclipped(weekday);
    }
  });

  it('shows Get Into Bed', async () => {
    const phone = await launchSmallPhone('ringing');

    await expectReachableAndUnclipped(phone.getButton('Get Into Bed'));
  });

  it.each(['$29.99', '$4.99'])('shows the price %s', async price => {
    const phone = await openPaywall();

    await expectReachableAndUnclipped(
      phone.page.getByRole('radio', {name: price}),
    );
  });

  it('shows Restore', async () => {
    const phone = await openPaywall();

    await expectReachableAndUnclipped(phone.getButton('Restore'));
  });
});

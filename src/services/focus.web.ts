import debounce from 'lodash/debounce.js';
import type { focus as phoneFocus } from './focus';

const APP_NAME = 'Keyturn';
const ARROW_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

const tabNames = new WeakMap<object, string>();

/** Whatever has held the focus and is still in the page, the latest first. */
let trail: HTMLElement[] = [];

document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement)
    trail = [target, ...trail.filter((element) => element !== target && element.isConnected)];
});

/** Covered screens stay in the page, hidden, and a list's title comes before its open record's. */
const currentTitle = () =>
  [...document.querySelectorAll('h1')]
    .reverse()
    .find((title) => getComputedStyle(title).visibility === 'visible');

function takesFocus(element: HTMLElement | undefined) {
  element?.focus({ preventScroll: true });
  return document.activeElement === element;
}

// Both wait until the router has covered the old screen and drawn the new one.
const nameTab = debounce(() => {
  const title = currentTitle();
  const name = title && (tabNames.get(title) ?? title.textContent);
  document.title = name ? `${name} · ${APP_NAME}` : APP_NAME;
});

const enterScreen = debounce(() => {
  const title = currentTitle();
  if (!title || document.querySelector('[aria-modal]')) return;
  // Its first field may have taken the focus, or Back may have led to where the user left off.
  const onScreen = trail.filter(
    (element) => title.compareDocumentPosition(element) === Node.DOCUMENT_POSITION_FOLLOWING,
  );
  [...onScreen, title].some(takesFocus);
});

export const focus: typeof phoneFocus = {
  titleShown(title, tabName) {
    if (!(title instanceof HTMLElement)) return;
    tabNames.set(title, tabName);
    title.tabIndex = -1;
    if (document.activeElement === document.body) takesFocus(title);
    nameTab();
  },

  screenChanged() {
    nameTab();
    enterScreen();
  },

  dialogClosed() {
    [...trail, currentTitle()].some(takesFocus);
  },

  followArrowKey(event) {
    const { key, target, altKey, metaKey } = event;
    const step = ARROW_STEPS[key];
    if (!step || altKey || metaKey || !(target instanceof HTMLElement)) return;
    const group = target.closest('[role=menu], [role=tablist], [role=radiogroup]');
    if (!group) return;
    event.preventDefault();
    const peers = [...group.querySelectorAll<HTMLElement>(`[role=${target.role}]`)];
    peers.at((peers.indexOf(target) + step) % peers.length)?.focus();
  },
};

import type { BrowserAction } from '../schemas/browser.ts';

const MAX_PAGE_TEXT_LENGTH = 50_000;

// Source text instead of a function, because Hermes does not keep the source of functions.
const PAGE_FUNCTION = String.raw`async (action) => {
  if (action.name === 'readText') {
    const text = document.documentElement.innerText ?? '';
    const limit = ${MAX_PAGE_TEXT_LENGTH};
    return { text: text.length > limit ? text.slice(0, limit) + '\n[truncated]' : text };
  }

  const normalizeText = (text) => (text ?? '').replace(/\s+/g, ' ').trim().toLowerCase();
  const listVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.getClientRects().length > 0);
  const listNames = (element) => [
    element.innerText,
    element.matches('input[type=submit], input[type=button]') ? element.value : '',
    ...['aria-label', 'placeholder', 'title'].map((name) => element.getAttribute(name)),
    ...[...(element.labels ?? [])].map((label) => label.innerText),
  ];
  const fieldSelector = 'input, textarea, [contenteditable]';
  const controlSelector = fieldSelector + ', a, button, summary, select, [role], [onclick]';
  // Dispatched events reach an element that would ignore the user's.
  const isDisabled = (element) =>
    element.closest(':disabled:not(fieldset), [aria-disabled=true], [inert]') !== null ||
    getComputedStyle(element.closest('a, button, [role=button]') ?? document.documentElement).pointerEvents === 'none' ||
    (document.querySelector('dialog:modal') !== null && element.closest('dialog:modal') === null);

  let matches = listVisible(action.name === 'type' ? fieldSelector : controlSelector).filter((element) =>
    listNames(element).some((name) => normalizeText(name) === normalizeText(action.target)));
  try {
    if (matches.length === 0) matches = listVisible(action.target);
  } catch {
    // The target is not a selector.
  }
  matches = matches.filter((element, index) => !element.contains(matches[index + 1] ?? null));
  if (matches.length !== 1) return { matchCount: matches.length };

  const [element] = matches;
  if (isDisabled(element) || (action.name === 'type' && element.readOnly)) return { disabledElement: 'target' };
  element.scrollIntoView({ block: 'nearest' });
  element.focus();
  if (action.name === 'click') {
    for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click']) {
      element.dispatchEvent(new PointerEvent(type, { bubbles: true, cancelable: true, pointerType: 'mouse' }));
    }
    return {};
  }
  if (!element.matches(fieldSelector) || document.activeElement !== element) return { matchCount: 0 };
  document.execCommand('selectAll');
  document.execCommand('insertText', false, action.text);
  if (!action.submit) return {};

  // A framework can enable the submit button in a microtask that follows the input event.
  await new Promise((resolve) => setTimeout(resolve));
  const enterKey = new KeyboardEvent('keydown', { key: 'Enter', bubbles: true, cancelable: true });
  if (!element.dispatchEvent(enterKey) || !element.form) return {};
  const submitButton = [...element.form.elements].find(({ type }) => type === 'submit');
  if (submitButton?.matches(':disabled')) return { disabledElement: 'submitButton' };
  element.form.requestSubmit(submitButton);
  return {};
}`;

/** Returns an expression, whose value is a promise, that performs a click, type or readText action. The parameters enter it as JSON data. */
export function buildPageScript(action: BrowserAction): string {
  return `(${PAGE_FUNCTION})(${JSON.stringify(action)})`;
}

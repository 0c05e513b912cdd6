/** A phone keeps the focus in a text input when a button is pressed. A browser moves it. */
export function keepInputFocus(event: MouseEvent): void {
  const isOnButton = event.target instanceof Element && event.target.closest('button') !== null;
  if (isOnButton && document.activeElement?.matches('input, textarea')) {
    event.preventDefault();
  }
}

/** The dropdown opens a dialog, and has no prop that would name it for a screen reader. */
export function nameDialog(label: string): void {
  document.querySelector('[aria-modal]:not([aria-label])')?.setAttribute('aria-label', label);
}

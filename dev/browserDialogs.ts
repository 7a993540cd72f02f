/**
 * Names each open sheet after its heading. A browser requires a name on a dialog, and the sheet
 * library passes none to the modal that it creates.
 */
export function labelBrowserDialogs(): void {
  const observer = new MutationObserver(() => {
    for (const dialog of document.querySelectorAll('[role=dialog]:not([aria-label])')) {
      dialog.ariaLabel = dialog.querySelector('[role=heading]')?.textContent ?? null;
    }
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['role'] });
}

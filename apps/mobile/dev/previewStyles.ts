const previewRules = [
  // The web navigator hides a covered screen this way. Its lists would then measure a height of zero,
  // and load every page.
  'div[style*="display: none"] { display: flex !important; visibility: hidden }',
  // A browser would take a touch on a card's reorder handle for scrolling.
  '[data-testid^="column-"] [aria-hidden] { touch-action: none }',
];

export function addPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = previewRules.join('\n');
  document.head.append(style);
}

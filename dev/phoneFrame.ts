const MAX_PHONE_WIDTH = 500;

export function isWideWindow(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the same URL in a phone-sized iframe, so that the app measures a phone-sized window. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Markerline';
  frame.src = window.location.href;
  frame.style.cssText =
    'width: 390px; height: min(844px, 96vh); border: 1px solid #2A3F55; border-radius: 28px';
  document.body.style.cssText = 'display: grid; place-items: center; background: #02070D';
  document.body.replaceChildren(frame);
}

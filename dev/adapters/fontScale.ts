/** Simulates the phone's text size setting, which react-native-web does not implement. */
import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';
const SHRINK_STEP = 0.05;

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

let fontScale = 1;
const observer = new MutationObserver(scaleAllText);

// This listener is registered before any `useWindowDimensions`, which gets the same object.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

/** Returns the props of the `Text` or `TextInput`, because the scaling props never reach the DOM. */
function getTextProps(element: HTMLElement): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null | undefined = entry?.[1];
  while (fiber && !(typeof fiber.type === 'object' && fiber.type && 'render' in fiber.type)) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}

function scaleAllText(): void {
  const elements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR));
  elements.forEach((element) => element.removeAttribute('data-scaled'));
  if (fontScale === 1) return;

  const texts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, props: getTextProps(element) };
  });
  for (const { element, fontSize, lineHeight, props } of texts) {
    if (props.allowFontScaling === false) continue;
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--line-height', lineHeight);
    element.style.setProperty('--font-scale', String(scale));
    element.setAttribute('data-scaled', '');
  }
  texts
    .filter(({ props }) => props.adjustsFontSizeToFit)
    .forEach(({ element }) => shrinkToFit(element));
}

function shrinkToFit(element: HTMLElement): void {
  let scale = Number(element.style.getPropertyValue('--font-scale'));
  while (element.scrollWidth > element.clientWidth && scale > SHRINK_STEP) {
    scale -= SHRINK_STEP;
    element.style.setProperty('--font-scale', String(scale));
  }
}

export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  // By the next frame, React has rendered the components that read `fontScale`.
  requestAnimationFrame(scaleAllText);
  if (scale === 1) observer.disconnect();
  else observer.observe(document.body, { childList: true, subtree: true });
}

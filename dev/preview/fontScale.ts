import { Dimensions, type TextProps } from 'react-native';

// react-native-web has no system font size. This module emulates one by
// scaling the text in the DOM, so that screenshots show large-text layouts.

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const SIZE_ATTRIBUTE = 'data-scaled-font';

interface Fiber {
  memoizedProps?: TextProps | null;
  return: Fiber | null;
}

let fontScale = 1;
const styleElement = document.head.appendChild(document.createElement('style'));
const observer = new MutationObserver(scaleAllText);

// This listener is registered before the app's, which receive the same object.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = fontScale;
});

/** react-native-web drops these props, so only React's tree still has them. */
function getMaxScale(element: Element): number {
  const entry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  );
  for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false) {
      return 1;
    }
    if (props?.maxFontSizeMultiplier) {
      return props.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function getScaledDeclarations(element: Element): string {
  const scale = Math.min(fontScale, getMaxScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scaleLength = (length: string) =>
    length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
  return `font-size:${scaleLength(fontSize)}!important;line-height:${scaleLength(lineHeight)}!important`;
}

function scaleAllText() {
  styleElement.textContent = '';
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  const declarations = elements.map(getScaledDeclarations);
  elements.forEach((element, index) =>
    element.setAttribute(SIZE_ATTRIBUTE, declarations[index] ?? ''),
  );
  styleElement.textContent = [...new Set(declarations)]
    .map(block => `[${SIZE_ATTRIBUTE}="${block}"]{${block}}`)
    .join('');
}

/** Emulates the system font size: 1 is the default, and 2 is 200%. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  if (scale === 1) {
    observer.disconnect();
    styleElement.textContent = '';
    return;
  }
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
  scaleAllText();
}

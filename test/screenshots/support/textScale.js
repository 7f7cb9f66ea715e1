// Imitates a phone's text size setting, which the browser lacks.

import { test } from '@playwright/test';

/** Returns the running project's `textScale`, where 2 is 200%. */
export const getTextScale = () => test.info().project.metadata.textScale ?? 1;

// The limits of `widgets/Text`, as [smallest font size, largest scale].
const SCALE_LIMITS = [
  [44, 1.2],
  [26, 1.3],
  [20, 1.5],
  [17, 1.75],
  [12, 2],
  [0, 1.3],
];

/** Makes `useWindowDimensions` report the scale. react-native-web has a constant 1 for it. */
export const overrideFontScale = page =>
  page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${getTextScale()},`);
    await route.fulfill({ response, body });
  });

export const scaleText = page =>
  page.evaluate(
    ([textScale, scaleLimits]) => {
      // Tab labels, avatars, icons and chart labels keep their size on a phone.
      const selector =
        ':is([dir=auto], [dir=auto] span, input, textarea):not([data-scaled], [role=tab] *, svg *)';
      [...document.querySelectorAll(selector)]
        .filter(element => !element.closest('[aria-hidden=true]'))
        .forEach(element => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          const size = parseFloat(fontSize);
          const scale = Math.min(textScale, scaleLimits.find(([minimum]) => size >= minimum)[1]);
          element.setAttribute('data-scaled', '');
          element.style.setProperty('font-size', `${size * scale}px`);
          element.style.setProperty('line-height', `${parseFloat(lineHeight) * scale}px`);
        });
    },
    [getTextScale(), SCALE_LIMITS]
  );

// Rewrites the dev server's replies for the Spanish run: long names and large amounts.

const LONG_NAME_LENGTH = 60;
const NAME_SUFFIX = ' de la Asociación Farmacéutica Iberoamericana del Mediterráneo';
const NAME_FIELD = /^(name|product|title|(chain|store|assignee|sender|enteredBy)Name)$/;
const AMOUNT_FIELD =
  /^(target|actual|value|dailyTarget|varianceFromExpected|periodValue|(requiredDaily|averageDaily|forecast)Value)$/;
const AMOUNT_FACTOR = 5_000_000;
// A scene's own extreme amounts stay within the API's limit.
const MAX_ENLARGED_AMOUNT = 1e9;

const enlargeValue = (key, value) => {
  if (AMOUNT_FIELD.test(key) && typeof value === 'number' && value < MAX_ENLARGED_AMOUNT) {
    return value * AMOUNT_FACTOR;
  }
  if (typeof value === 'string' && NAME_FIELD.test(key)) {
    return `${value}${NAME_SUFFIX}`.slice(0, Math.max(value.length, LONG_NAME_LENGTH)).trimEnd();
  }
  return key === 'language' ? 'es' : value;
};

export const enlargeResponses = page =>
  page.route('**/api/**', async route => {
    // Playwright cannot replay a multipart body.
    if (route.request().headers()['content-type']?.startsWith('multipart')) {
      await route.continue();
      return;
    }
    const response = await route.fetch();
    const text = await response.text();
    await route.fulfill({ response, body: text && JSON.stringify(JSON.parse(text, enlargeValue)) });
  });

export const replyWithError = (status, code) => route =>
  route.fulfill({ status, json: { code, message: code, params: {} } });

/** How the API behaves in each state that a page with data has. */
export const STATE_HANDLERS = {
  loading: () => {},
  error: replyWithError(500, 'server_error'),
  'offline-empty': route => route.abort(),
  'not-accessible': replyWithError(404, 'not_found'),
};

import { useState } from 'react';

import { getMaxDecimals } from '../localization/numberFormats';
import { parseAmount, toAmountText } from '../utilities/amounts';
import { usePlatform } from './usePlatform';

/** Converts between amounts and typed text, with the decimal separator of the phone's keypad. */
export const useAmountText = () => {
  const { locale } = usePlatform();
  const [{ decimalSeparator }] = useState(locale.getDeviceLocale);
  return {
    parseText: (text, measure) =>
      parseAmount(text, { decimalSeparator, decimalPlaces: getMaxDecimals(measure) }),
    toText: value => toAmountText(value, decimalSeparator),
  };
};

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAmountText } from '../../hooks/useAmountText';
import { useFormat } from '../../hooks/useFormat';
import { TextField } from './TextField';

const MAX_LENGTH = 24;
// "1,250" and "1.250" are each a thousand in some countries, and a fraction in others.
const AMBIGUOUS_PATTERN = /[.,]\d{3}$/;

/**
 * An amount in `measure`, held as text: read it with `useAmountText`.
 * @param {string} [props.zeroMessage] With it, 0 is refused.
 */
export const AmountField = ({ name, measure, hint, zeroMessage, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { parseText, toText } = useAmountText();
  const text = useWatch({ name });
  const { value } = parseText(text, measure);
  const isReadBack = value !== undefined && AMBIGUOUS_PATTERN.test(text) && toText(value) !== text;

  const validate = submittedText => {
    const result = parseText(submittedText, measure);
    if (result.error) return format.error(result.error);
    return result.value > 0 || (zeroMessage ?? true);
  };

  return (
    <TextField
      isLarge
      name={name}
      rules={{ validate }}
      hint={[isReadBack && t('sales.readAs', { text: toText(value) }), hint]
        .filter(Boolean)
        .join(' ')}
      suffix={measure.metric === 'revenue' ? measure.currency : t('sales.unitSuffix')}
      inputMode="decimal"
      maxLength={MAX_LENGTH}
      {...props}
    />
  );
};

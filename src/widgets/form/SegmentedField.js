import { useController } from 'react-hook-form';

import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';

export const SegmentedField = ({ name, label, hint, options, disabled }) => {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        disabled={disabled}
      />
    </Field>
  );
};

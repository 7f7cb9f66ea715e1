import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

import { SelectField } from '../../widgets/form/SelectField';
import { LoadState } from './LoadState';

/**
 * A `SelectField` whose options load from `resource`, such as `useStoreOptions(chainId)`.
 * @param {boolean} [props.selectsOnlyOption] Makes a single option the default of an empty field.
 */
export const ResourceSelectField = ({
  name,
  resource,
  options = resource.options,
  selectsOnlyOption = false,
  ...props
}) => {
  const { getValues, resetField } = useFormContext();
  const defaultValue = selectsOnlyOption && options.length === 1 && options[0].value;

  useEffect(() => {
    if (defaultValue && !getValues(name)) resetField(name, { defaultValue });
  }, [defaultValue, getValues, name, resetField]);

  return (
    <SelectField
      name={name}
      options={options}
      emptyContent={resource.data === undefined && <LoadState isCompact resource={resource} />}
      {...props}
    />
  );
};

import { SelectField } from '../../widgets/form/SelectField';
import { LoadState } from './LoadState';

/** A `SelectField` whose options load from `resource`, such as `useStoreOptions(chainId)`. */
export const ResourceSelectField = ({ resource, options = resource.options, ...props }) => (
  <SelectField
    options={options}
    emptyContent={resource.data === undefined && <LoadState isCompact resource={resource} />}
    {...props}
  />
);

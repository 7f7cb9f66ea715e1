import { colors } from '../globalStyles';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const getMarkIcon = (isMultiple, isSelected) => {
  if (isMultiple) return isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  return isSelected ? 'radiobox-marked' : 'radiobox-blank';
};

/** A radio button, or a checkbox if `isMultiple`, with its option's label and detail. */
export const OptionRow = ({ option, isSelected, isMultiple = false, ...props }) => {
  const markColor = isSelected ? colors.primary : colors.inputOutline;
  return (
    <ListRow
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.detail}
      leading={<Icon name={getMarkIcon(isMultiple, isSelected)} size={22} color={markColor} />}
      hasChevron={false}
      {...props}
    />
  );
};

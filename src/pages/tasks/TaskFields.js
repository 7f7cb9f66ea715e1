import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useFormat';
import { useContactOptions } from '../../hooks/useOptions';
import { addDays } from '../../utilities/dates';
import { requireText } from '../../utilities/validation';
import { Chip, ChipGroup } from '../../widgets/Chip';
import { DateField } from '../../widgets/form/DateField';
import { Field } from '../../widgets/form/Field';
import { SwitchField } from '../../widgets/form/SwitchField';
import { TextField } from '../../widgets/form/TextField';
import { ResourceSelectField } from '../common/ResourceSelectField';
import { TASK_TYPE_ICONS } from './taskAppearance';

const DUE_DATE_SHORTCUTS = { tomorrow: 1, oneWeek: 7, twoWeeks: 14 };

const TypeField = () => {
  const { t } = useTranslation();
  const { field } = useController({ name: 'type' });
  return (
    <Field label={t('tasks.form.type')}>
      <ChipGroup>
        {Object.keys(TASK_TYPE_ICONS).map(type => (
          <Chip
            key={type}
            label={t(`tasks.types.${type}`)}
            isSelected={field.value === type}
            onPress={() => field.onChange(type)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
};

const DueDateField = () => {
  const { t } = useTranslation();
  const today = useToday();
  const dueDate = useWatch({ name: 'dueDate' });
  return (
    <DateField
      name="dueDate"
      label={t('tasks.dueDate')}
      hint={dueDate < today && t('tasks.form.pastDueDate')}
      shortcuts={Object.entries(DUE_DATE_SHORTCUTS).map(([name, dayCount]) => ({
        date: addDays(today, dayCount),
        label: t(`tasks.form.dueShortcuts.${name}`),
      }))}
    />
  );
};

/** Picks among supplier staff and the members of `chainId`, after any `leadingOptions`. */
export const AssigneeField = ({ chainId, leadingOptions = [], ...props }) => {
  const { t } = useTranslation();
  const assignees = useContactOptions({ chainId });
  return (
    <ResourceSelectField
      name="assigneeUid"
      label={t('tasks.assignee')}
      icon="account-outline"
      resource={assignees}
      options={[...leadingOptions, ...assignees.options]}
      {...props}
    />
  );
};

/** The fields of a new or an edited task. `children` choose where it is done, and by whom. */
export const TaskFields = ({ children }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="title"
        label={t('tasks.form.title')}
        rules={requireText(t('tasks.form.titleRequired'))}
      />
      <TextField
        name="description"
        label={t('common.optional', { label: t('tasks.instructions') })}
        multiline
      />
      <TypeField />
      {children}
      <DueDateField />
      <SwitchField
        name="proofRequired"
        label={t('tasks.form.proofRequired')}
        hint={t('tasks.form.proofHint')}
      />
    </>
  );
};

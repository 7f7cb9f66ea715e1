import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { QuestionCard } from './QuestionCard';

/** Asks what happens to the plan's figures on the file's stores and days, where that matters. */
export const ModeCard = ({ plan, summary, mode, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { overlapCount: count, overlapSumBefore, byDefault, ifReplaced, ifAdded } = summary;
  if (ifReplaced.replacedCount + ifAdded.addedCount === 0) return null;

  const before = format.value(overlapSumBefore, plan);
  const buildOption = (value, { overlapSum }) => ({
    value,
    label: t(`imports.modes.${value}`),
    detail: t(overlapSum === overlapSumBefore ? 'imports.modes.same' : 'imports.modes.change', {
      before,
      after: format.amount(overlapSum, plan),
    }),
  });
  // With no answer required, the default is the mode that leaves the earlier figures as they are.
  const defaultMode = ifReplaced.replacedCount === 0 ? 'replace' : 'add';

  return (
    <QuestionCard
      title={t('imports.questions.mode.title')}
      message={t('imports.questions.mode.message', { count, amount: format.number(count) })}
      options={[buildOption('replace', ifReplaced), buildOption('add', ifAdded)]}
      value={mode ?? (byDefault && defaultMode)}
      onChange={onChange}
    />
  );
};

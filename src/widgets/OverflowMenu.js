import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

/** A header's further actions. Falsy `actions` are skipped, and with none left it is absent. */
export const OverflowMenu = ({ title, actions }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter(Boolean);
  if (availableActions.length === 0) return null;

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={title} actions={availableActions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

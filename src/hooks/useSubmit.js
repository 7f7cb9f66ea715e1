import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useAction } from './useAction';
import { useFormat } from './useFormat';

// The same values this soon after a successful save come from the second half of a double tap.
const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * Validates `form`, then calls `save(values, ...args)`. What `save` throws is shown beside the
 * field that `params.field` names, or else as the form's `root` error. The input is kept.
 * @returns {[Function, boolean]} The handler, and whether it is running.
 */
export const useSubmit = (form, save) => {
  const format = useFormat();
  const lastSaveRef = useRef({});

  const saveValues = async (values, args) => {
    const json = JSON.stringify(values);
    const { savedJson, savedAt } = lastSaveRef.current;
    if (json === savedJson && performance.now() - savedAt < DOUBLE_TAP_INTERVAL_MS) return;
    form.clearErrors('root');
    try {
      await save(values, ...args);
      lastSaveRef.current = { savedJson: json, savedAt: performance.now() };
    } catch (error) {
      const field = error.params?.field in values ? error.params.field : 'root';
      if (field === 'root') Keyboard.dismiss();
      form.setError(field, { message: format.error(error) });
    }
  };

  return useAction((...args) => form.handleSubmit(values => saveValues(values, args))());
};

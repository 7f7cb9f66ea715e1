import { useContext, useRef, useState } from 'react';

import { IsConfirmingContext } from './useConfirm';
import { useNotify } from './useNotify';

/**
 * Wraps an async button handler: it ignores presses while running, and shows what it throws.
 * @returns {[Function, boolean]} The handler, and whether to show its progress: it is running,
 *   and not waiting for the answer to a question.
 */
export const useAction = action => {
  const { notifyError } = useNotify();
  const isConfirming = useContext(IsConfirmingContext);
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late for the second press of a double tap.
  const isRunningRef = useRef(false);

  const runAction = async (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      notifyError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runAction, isRunning && !isConfirming];
};

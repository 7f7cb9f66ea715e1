import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);
export const IsConfirmingContext = createContext(false);

/**
 * Returns a function that asks a question and resolves to whether the user agreed.
 * @returns {(question: {title, message, confirmLabel, cancelLabel?, isDestructive?}) => Promise}
 */
export const useConfirm = () => useContext(ConfirmContext);

import { useRememberedValue } from '../../hooks/useRememberedValue';

/** The unsent text of a conversation's composer, which survives a restart. */
export const useDraftText = conversationId => {
  const [text = '', setText] = useRememberedValue(`messageDraft:${conversationId}`);
  return [text, setText];
};

import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmContext } from '../hooks/useConfirm';
import { ConfirmDialog } from '../widgets/ConfirmDialog';

export const ConfirmProvider = ({ children }) => {
  const [request, setRequest] = useState(null);

  const confirm = useCallback(
    question =>
      new Promise(resolve => {
        Keyboard.dismiss();
        setRequest({ question, resolve });
      }),
    []
  );

  const handleAnswer = isConfirmed => {
    setRequest(null);
    request.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request.question} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
};

import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';

import { ConfirmContext, IsConfirmingContext } from '../hooks/useConfirm';
import { ConfirmDialog } from '../widgets/ConfirmDialog';

/** Shows the questions of `useConfirm`, one at a time. */
export const ConfirmProvider = ({ children }) => {
  const [requests, setRequests] = useState([]);
  const [request] = requests;

  const confirm = useCallback(
    question =>
      new Promise(resolve => {
        const newRequest = { id: nanoid(), question, resolve };
        setRequests(current => [...current, newRequest]);
      }),
    []
  );

  const handleAnswer = isConfirmed => {
    setRequests(current => current.filter(item => item !== request));
    request.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      <IsConfirmingContext value={Boolean(request)}>{children}</IsConfirmingContext>
      {request && <ConfirmDialog key={request.id} {...request.question} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
};

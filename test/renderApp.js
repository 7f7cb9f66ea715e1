import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';

/** Starts the app on a `createDevice` or `createWorkspace` result. */
export const renderApp = async ({ platform, apiUrl, transport }) => {
  render(<App platform={platform} apiUrl={apiUrl} transport={transport} />);
  await screen.findAllByRole('heading');
};

/** Drops the app's memory and starts it again from the phone's storage. */
export const restartApp = async device => {
  screen.unmount();
  await renderApp(device);
};

export const setConnected = ({ platform }, isConnected) =>
  act(async () => platform.network.setConnected(isConnected));

const pressLast = async elements => {
  const element = (await elements).at(-1);
  // The handler's promise is not awaited: it may be waiting for a dialog's answer.
  await act(async () => {
    fireEvent.press(element);
  });
};

/** Presses the last element with `text`, so a sheet's wins over the page's. */
export const pressText = text => pressLast(screen.findAllByText(text));

/** Presses a tab, an icon button, or a picker field (`/^Store:/`). */
export const pressLabel = label => pressLast(screen.findAllByLabelText(label));

export const fillField = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

export const selectOption = async (fieldLabel, optionLabel) => {
  await pressLabel(new RegExp(`^${fieldLabel}:`));
  await pressText(optionLabel);
};

/** Starts the app and opens the row of the More tab that has `title`. */
export const openMoreRow = async (workspace, title) => {
  await renderApp(workspace);
  await pressLabel('More');
  await pressText(title);
};

import { getSupportedLanguage } from '../localization/i18n';
import { sessionRestored } from '../reducers/sessionReducer';
import { settingsRestored } from '../reducers/settingsReducer';
import { writesSaved } from '../reducers/writeQueueReducer';
import { restoreResponseCache } from './responseCache';

/** Loads the session, the settings, the queue and the cache from the phone. */
export const restoreState =
  () =>
  async (dispatch, _getState, { storage, platform }) => {
    const [{ values }, queue] = await Promise.all([
      storage.session.loadAll(),
      storage.queue.loadAll(),
    ]);
    const language = getSupportedLanguage(platform.locale.getDeviceLocale().languageCode);
    dispatch(settingsRestored({ language, ...values.settings }));
    dispatch(sessionRestored(values.session));
    dispatch(writesSaved(Object.values(queue.values)));
    await dispatch(restoreResponseCache());
  };

export const addPersistenceListeners = startListening => {
  ['session', 'settings'].forEach(key =>
    startListening({
      predicate: (_action, state, previousState) => state[key] !== previousState[key],
      effect: (_action, { getState, extra }) =>
        extra.storage.session.saveMany({ [key]: getState()[key] }),
    })
  );
};

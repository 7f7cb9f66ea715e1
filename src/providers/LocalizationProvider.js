import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { FormatContext } from '../hooks/useFormat';
import { useMembership } from '../hooks/useMembership';
import { usePlatform } from '../hooks/usePlatform';
import { createFormatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import { selectLanguage } from '../selectors/session';
import { getDateInZone } from '../utilities/dates';

const DATE_CHECK_INTERVAL_MS = 10000;

const useDateInZone = timeZone => {
  const [, setLastDate] = useState();
  useEffect(() => {
    // Setting an unchanged date does not re-render.
    const timer = setInterval(() => setLastDate(getDateInZone(timeZone)), DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [timeZone]);
  return getDateInZone(timeZone);
};

/** Applies the user's language, and provides the formatter and the organisation's date. */
export const LocalizationProvider = ({ children }) => {
  const { locale } = usePlatform();
  const [deviceLocale] = useState(locale.getDeviceLocale);
  const language = useSelector(selectLanguage);
  const today = useDateInZone(useMembership()?.organisation.timeZone ?? deviceLocale.timeZone);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  const value = useMemo(
    () => ({ today, format: createFormatter({ language, deviceLocale, today }) }),
    [language, deviceLocale, today]
  );

  return <FormatContext value={value}>{children}</FormatContext>;
};

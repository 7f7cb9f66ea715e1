import { createContext, useState } from 'react';

export const FooterHeightContext = createContext(0);
export const SetFooterHeightContext = createContext(() => {});

/** Holds the height of the focused page's footer, or 0 when it has none. */
export const FooterHeightProvider = ({ children }) => {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SetFooterHeightContext value={setFooterHeight}>
      <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
    </SetFooterHeightContext>
  );
};

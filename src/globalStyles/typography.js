// One file per weight and no `fontWeight`: with it, Android falls back to the system font
// and iOS picks another face of the family.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  heading: 'RobotoSlab-SemiBold',
};

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 44, lineHeight: 52 },
  headline: { fontFamily: fonts.heading, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
};

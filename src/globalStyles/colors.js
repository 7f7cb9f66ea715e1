export const colors = {
  background: '#F4F8FC',
  surface: '#FFFFFF',
  border: '#E1E9F2',
  mutedSurface: '#EAF1F9',
  tableStripe: '#F8FBFE',
  backdrop: 'rgba(34, 40, 47, 0.45)',
  pressed: 'rgba(34, 40, 47, 0.08)',
  shadow: 'rgba(34, 40, 47, 0.25)',

  text: '#22282F',
  secondaryText: '#5B6673',
  inputOutline: '#8793A1',

  primary: '#C2451C',
  onPrimary: '#FFFFFF',
  selected: '#B23E17',
  selectedTint: '#FDEDE6',

  success: '#17703F',
  successTint: '#E3F4EA',
  warning: '#8A5A00',
  warningTint: '#FFF2D1',
  error: '#B3223A',
  errorTint: '#FDE8EB',
  info: '#2B62A3',
  infoTint: '#E6EFFA',

  onTrackBar: '#1F9254',
  behindBar: '#BA7600',
  chartSeries: '#4A86CC',
  chartSelection: '#1D477A',
  illustration: '#B9D3F0',
  illustrationAccent: '#E95C30',
};

/** The text colour and background of each tone that chips, banners and badges take. */
export const tones = {
  neutral: { color: colors.secondaryText, backgroundColor: colors.mutedSurface },
  selected: { color: colors.selected, backgroundColor: colors.selectedTint },
  success: { color: colors.success, backgroundColor: colors.successTint },
  warning: { color: colors.warning, backgroundColor: colors.warningTint },
  error: { color: colors.error, backgroundColor: colors.errorTint },
  info: { color: colors.info, backgroundColor: colors.infoTint },
};

// Node has a complete Intl. Removing what Hermes lacks makes any use of it fail in Jest too.

[
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
].forEach(name => delete Intl[name]);

delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.DateTimeFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;

Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct(NumberFormat, [locales, options = {}]) {
    const option = ['notation', 'signDisplay'].find(name => name in options);
    if (option) throw new RangeError(`Hermes on iOS lacks the NumberFormat option "${option}"`);
    return new NumberFormat(locales, options);
  },
});

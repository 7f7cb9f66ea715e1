// What the user can decide about how a file is read.

/**
 * @typedef {object} Choice
 * @property {string} key A key of `imports.choices`. It equals the server's question, if any.
 * @property {string} [label] Replaces the label that `key` gives.
 * @property {any} value Null while the choice is open.
 * @property {import('../../widgets/OptionSheet').Option[]} options
 * @property {string} [hint] When to change it.
 * @property {string} [example] The cell that the question is about.
 * @property {(value: any) => object} applyValue Returns the upload's options with `value` chosen.
 */

export const NO_COLUMN = '';

const CODE_PAGES = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'cp850',
  'macintosh',
  'cp932',
  'gb18030',
];

// Answers about one column's values do not carry over to another column.
const DEPENDENT_OPTIONS = {
  dateColumn: ['dateOrder'],
  valueColumn: ['decimalSeparator'],
  productColumn: ['includedProducts', 'includeAllProducts'],
};

/** Returns `options` with `column` in `role`. Another role that had it is proposed anew. */
export const assignColumn = (options, role, column) => {
  const field = `${role}Column`;
  const displacedFields = Object.keys(options).filter(
    name => name.endsWith('Column') && options[name] === column
  );
  const droppedNames = [field, ...displacedFields].flatMap(name => [
    name,
    ...(DEPENDENT_OPTIONS[name] ?? []),
  ]);
  const keptEntries = Object.entries(options).filter(([name]) => !droppedNames.includes(name));
  const omittedColumns = (options.omittedColumns ?? []).filter(omitted => omitted !== role);
  return column === NO_COLUMN
    ? { ...Object.fromEntries(keptEntries), omittedColumns: [...omittedColumns, role] }
    : { ...Object.fromEntries(keptEntries), omittedColumns, [field]: column };
};

/** @param {{role: string, label?: string, isOptional?: boolean}[]} roles */
export const buildColumnChoices = ({ preview, options }, roles, t) => {
  const columnOptions = preview.file.columns.map(({ name, samples }) => ({
    value: name,
    label: name,
    detail: samples.join(' · '),
  }));
  const noColumnOption = { value: NO_COLUMN, label: t('imports.noColumn') };

  return roles.map(({ role, label, isOptional }) => ({
    key: role,
    label,
    value: preview[`${role}Column`] ?? (isOptional ? NO_COLUMN : null),
    options: isOptional ? [...columnOptions, noColumnOption] : columnOptions,
    applyValue: column => assignColumn(options, role, column),
  }));
};

/** Another sheet or encoding has other headers, so both choices drop all earlier ones. */
export const buildFileChoices = ({ preview: { file, questions } }, t) =>
  [
    file.sheetNames.length > 1 && {
      key: 'sheet',
      value: questions.includes('sheet') ? null : file.sheetName,
      options: file.sheetNames.map(name => ({ value: name, label: name })),
      applyValue: sheetName => ({ sheetName }),
    },
    file.encoding && {
      key: 'encoding',
      value: file.encoding,
      hint: t('imports.encodingHint'),
      options: CODE_PAGES.map(value => ({ value, label: t(`imports.encodings.${value}`) })),
      applyValue: encoding => ({ encoding }),
    },
  ].filter(Boolean);

/** Each option shows what the file's own example would mean. */
export const buildFormatChoices = ({ preview, options }, t, format) => {
  const { dateExample, numberExample } = preview;
  const describeDate = date =>
    date ? format.date(date, 'long', true) : t('imports.formats.unreadable');
  // Without grouping, since a grouped number would raise the same question.
  const describeNumber = number =>
    number === null
      ? t('imports.formats.unreadable')
      : new Intl.NumberFormat(format.locale, {
          useGrouping: false,
          maximumFractionDigits: 6,
        }).format(number);
  const buildOption = (value, labelKey, text, meaning) => ({
    value,
    label: t(`imports.formats.${labelKey}`),
    detail: t('imports.formats.example', { text, meaning }),
  });

  return [
    dateExample && {
      key: 'date_order',
      value: preview.dateOrder,
      example: dateExample.text,
      options: [
        buildOption('day_first', 'dayFirst', dateExample.text, describeDate(dateExample.dayFirst)),
        buildOption(
          'month_first',
          'monthFirst',
          dateExample.text,
          describeDate(dateExample.monthFirst)
        ),
      ],
      applyValue: dateOrder => ({ ...options, dateOrder }),
    },
    numberExample && {
      key: 'decimal_separator',
      value: preview.decimalSeparator,
      example: numberExample.text,
      options: [
        buildOption('.', 'point', numberExample.text, describeNumber(numberExample.withPoint)),
        buildOption(',', 'comma', numberExample.text, describeNumber(numberExample.withComma)),
      ],
      applyValue: decimalSeparator => ({ ...options, decimalSeparator }),
    },
  ].filter(Boolean);
};

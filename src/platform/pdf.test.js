import { PLATFORMS, loadAdapter, readDeviceFile, writeDeviceFile } from '../../test/nativeModules';

const REPORT = { html: '<h1>North Line</h1>', fileName: 'Statistics 03/2027' };

describe.each(PLATFORMS)('createPdf on %s', platform => {
  let convert;
  let createPdf;

  beforeEach(() => {
    convert = jest.fn(async () => ({
      filePath: writeDeviceFile('tmp/PDF_8231.pdf', '%PDF'),
      numberOfPages: '1',
    }));
    ({ createPdf } = loadAdapter('pdf', platform, { HtmlToPdf: { convert } }));
  });

  test('names the document after fileName', async () => {
    const { uri } = await createPdf(REPORT);

    expect(uri).toMatch(/\/Statistics%2003_2027\.pdf$/);
    expect(readDeviceFile(uri)).toBe('%PDF');
  });

  test('requests white A4 pages', async () => {
    await createPdf(REPORT);

    expect(convert.mock.calls[0][0]).toMatchObject({
      html: REPORT.html,
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
    });
  });

  test('rejects when the conversion fails', async () => {
    convert.mockRejectedValue(new Error('PDF conversion timed out'));

    await expect(createPdf(REPORT)).rejects.toMatchObject({ code: 'pdf_failed' });
  });
});

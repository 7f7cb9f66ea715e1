import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import { limitValueSize } from '../dev/platform/limitValueSize';
import { assertFileSize } from '../src/utilities/DeviceError';
import { createFakeFiles } from './fakeFiles';

// A large photo fits in 716,800 bytes at quality 70, but not at quality 80.
const JPEG_BYTES_PER_QUALITY_POINT = 10_000;

function createFakeStorage() {
  const values = new Map();
  const getValue = key => values.get(key) ?? null;

  return limitValueSize({
    getItem: async key => getValue(key),
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getMany: async keys => Object.fromEntries(keys.map(key => [key, getValue(key)])),
    setMany: async entries => Object.entries(entries).forEach(entry => values.set(...entry)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  });
}

function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;
  const notifyListeners = () => listeners.forEach(listener => listener(isConnected));

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => {
        listeners.delete(listener);
      };
    },
    refresh: async () => notifyListeners(),
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      notifyListeners();
    },
  };
}

/** Type a date into the field with test id `date-picker`, then press `confirmLabel`. */
const FakeDatePicker = ({ value, title, confirmLabel, cancelLabel, onChange, onDismiss }) => {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <View>
      <TextInput
        testID="date-picker"
        aria-label={title}
        value={selectedDate}
        onChangeText={setSelectedDate}
      />
      <Button title={cancelLabel} onPress={onDismiss} />
      <Button title={confirmLabel} onPress={() => onChange(selectedDate)} />
    </View>
  );
};

function createFakePicker(files) {
  const results = [];

  return {
    enqueueResult(result) {
      results.push(result);
    },
    async pick({ maxBytes = Infinity }) {
      const result = results.shift();
      if (!result) {
        return null;
      }
      if (result instanceof Error) {
        throw result;
      }
      const file = files.createFile(result);
      assertFileSize(file, maxBytes);
      return file;
    },
  };
}

/**
 * An in-memory platform. Render the app again with the same one to simulate a restart.
 *
 * For tests it adds:
 * - `network.setConnected(isConnected)` and `network.isConnected()`.
 * - `filePicker.enqueueResult(result)` and `photoPicker.enqueueResult(result)`, which set the next
 *   pick: `{name, mime, content}`, `{name, mime, sizeBytes}`, or a DeviceError to reject with.
 *   With no result enqueued, the pick is cancelled.
 * - `files.createFile(...)`, which takes the same fields, and `files.getKeptKeys()`.
 * - `pdf.documents`, a list of `{html, fileName, uri}`, and `share.sharedFiles`.
 *
 * @param {{deviceLocale?: Partial<import('../src/platform').DeviceLocale>}} options
 */
export function createFakePlatform({ deviceLocale = {} } = {}) {
  const files = createFakeFiles();
  const filePicker = createFakePicker(files);
  const photoPicker = createFakePicker(files);
  const documents = [];
  const sharedFiles = [];

  return {
    sessionStorage: createFakeStorage(),
    queueStorage: createFakeStorage(),
    cacheStorage: createFakeStorage(),
    network: createFakeNetwork(),
    locale: {
      getDeviceLocale: () => ({
        languageCode: 'en',
        countryCode: 'GB',
        timeZone: 'Europe/London',
        decimalSeparator: '.',
        ...deviceLocale,
      }),
    },
    DatePicker: FakeDatePicker,
    filePicker: { pickFile: filePicker.pick, enqueueResult: filePicker.enqueueResult },
    photoPicker: { pickPhoto: photoPicker.pick, enqueueResult: photoPicker.enqueueResult },
    imageResizer: {
      async resizeImage(sourceUri, { quality }) {
        const content = files
          .getContent(sourceUri)
          .subarray(0, quality * JPEG_BYTES_PER_QUALITY_POINT);
        const { uri, sizeBytes } = files.createFile({ name: 'photo.jpg', content });
        return { uri, sizeBytes };
      },
    },
    files,
    pdf: {
      documents,
      async createPdf({ html, fileName }) {
        const { uri } = files.createFile({ name: `${fileName}.pdf`, content: html });
        documents.push({ html, fileName, uri });
        return { uri };
      },
    },
    share: {
      sharedFiles,
      async shareFile(file) {
        sharedFiles.push(file);
        return { isDismissed: false };
      },
    },
  };
}

import { copyFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { runDeviceOperation } from '../utilities/DeviceError';
import { createTemporaryPath, toPath, toUri } from './fileSystem';

export function shareFile({ uri, name, mime }) {
  return runDeviceOperation('share_failed', async () => {
    // The recipient sees the name on disk, and Android can share only from the cache directory.
    // The copy stays, because the recipient may read it after the sheet has closed.
    const path = await createTemporaryPath(name);
    await copyFile(toPath(uri), path);
    const result = await Share.open({ url: toUri(path), type: mime, failOnCancel: false });
    return { isDismissed: Boolean(result.dismissedAction) };
  });
}

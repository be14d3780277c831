import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/components/ui';
import type { Services, SharedFile } from '@/services/types';
import { attachSocketListeners, getSocketUrl } from '@/services/webSocket';

import { deviceFakes, vendorFakes } from '../fakes';

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: text, tone: 'info' });
}

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

export function createBrowserServices(apiUrl: string): Services {
  return {
    ...vendorFakes,
    ...deviceFakes,
    apiUrl,
    sharing: { shareText: copyText, shareFile: downloadFile },
    openSettings: async () => showToast({ message: 'A phone opens its settings here.', tone: 'info' }),
    // A browser cannot set handshake headers, so the dev server reads the token from the subprotocol.
    createSocket: (options) => attachSocketListeners(new WebSocket(getSocketUrl(apiUrl), options.token), options),
  };
}

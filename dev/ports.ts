export const DEFAULT_BASE_PORT = 4000;

/** Every process of a checkout listens on DUPLA_PORT plus one of these offsets. */
export const PORT_OFFSETS = { api: 0, browser: 1, smtp: 2, phone: 3 };

/** Returns the URL of the API that runs beside the bundle server at `hostname` and `port`. */
export function getApiUrl(hostname: string, port: string, bundleServer: 'browser' | 'phone'): string {
  return `http://${hostname}:${Number(port) - PORT_OFFSETS[bundleServer] + PORT_OFFSETS.api}`;
}

import {normalizeFullWidth} from '@utils/text';

const EMBEDDED_URL_PATTERN = /https?:\/\/[^\s<>"'(),;]+/gi;
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(?::(\d+))?(\/[\w./~%-]*)?(?:[?#]\S*)?$/i;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const MAX_PORT = 65535;

/**
 * Returns the base URL for a typed address, or for pasted text that holds one
 * URL. Returns null when there is no address or more than one.
 */
export const parseServerUrl = text => {
  const normalizedText = normalizeFullWidth(text);
  const addresses = normalizedText.match(EMBEDDED_URL_PATTERN) ?? [
    normalizedText,
  ];
  const match = addresses[0].replace(/\.+$/, '').match(ADDRESS_PATTERN);
  if (!match || addresses.length > 1) {
    return null;
  }
  const [, scheme, host, port, path = ''] = match;
  if (Number(port) > MAX_PORT) {
    return null;
  }
  const isLoopback = LOOPBACK_HOSTS.includes(host.toLowerCase());
  const defaultScheme = isLoopback ? 'http' : 'https';
  const authority = port ? `${host}:${port}` : host;
  const origin = `${scheme ?? defaultScheme}://${authority}`.toLowerCase();
  return origin + path.replace(/(\/health)?\/*$/, '');
};

/** Omits https:// only, so that an unencrypted address is recognizable. */
export const formatServerUrl = serverUrl => serverUrl.replace('https://', '');

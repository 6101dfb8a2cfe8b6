import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
// The URL class rejects the valid socket form postgresql://user@/name.
const USER_PATTERN = /^\w+:\/\/[^/?:@][^/?]*@|[?&]user=/;
const EMPTY_HOST_PATTERN = /^\w+:\/\/([^/?]*@)?\/(?!.*[?&]host=)/;

function appendParameter(url, name, value) {
  const separator = url.includes('?') ? '&' : '?';
  return `${url}${separator}${name}=${encodeURIComponent(value)}`;
}

/**
 * Completes `databaseUrl` as psql does, with the operating system's account
 * and the local socket. pg would use $USER, which services and containers often
 * lack, and TCP, on which Debian requires a password.
 */
export function applyPsqlDefaults(databaseUrl, {PGUSER, PGHOST}) {
  let url = databaseUrl;
  if (!PGUSER && !USER_PATTERN.test(url)) {
    url = appendParameter(url, 'user', userInfo().username);
  }
  if (
    !PGHOST &&
    EMPTY_HOST_PATTERN.test(url) &&
    existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
  ) {
    url = appendParameter(url, 'host', DEBIAN_SOCKET_DIRECTORY);
  }
  return url;
}
